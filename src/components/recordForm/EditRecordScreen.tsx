import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findRecord } from '@/domain/collection';
import { isDraft } from '@/domain/record';
import { useCollection, useFeedback } from '@/stores/hooks';

import { RecordForm } from './RecordForm';

function RecordNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('form.editTitle')} leading="back" />
      <EmptyState icon="search" title={t('form.notFoundTitle')} message={t('form.notFoundBody')}>
        <Button variant="secondary" label={t('common.close')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

function RecordEditor({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const storedRecord = useCollection((snapshot) => findRecord(snapshot, recordId));
  // Once open, the form stays open: a deletion on another device must not discard typed text.
  const [openedRecord, setOpenedRecord] = useState<typeof storedRecord>(null);
  if (!openedRecord && storedRecord?.deletedAt === null) setOpenedRecord(storedRecord);
  if (!openedRecord) return <RecordNotFound />;

  const record = storedRecord ?? openedRecord;
  return (
    <RecordForm
      record={record}
      isNew={false}
      banner={
        isDraft(record) && <Notice title={t('record.badges.draft')} message={t('form.draftHint')} />
      }
      onSaved={() => {
        showToast({ message: t('form.saved') });
        goBack();
      }}
    />
  );
}

export function EditRecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordEditor key={id} recordId={id} />;
}
