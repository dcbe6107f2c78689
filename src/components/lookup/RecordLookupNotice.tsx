import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isDraft, type VinylRecord } from '@/domain/record';
import { useStores } from '@/stores/hooks';

import { NoMatchNotice } from './NoMatchNotice';

/** Offers to look a draft's barcode up again. A complete record has no notice. */
export function RecordLookupNotice({ record }: { record: VinylRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { draftLookup } = useStores();
  const attempt = useStore(draftLookup, (state) => state.attempts[record.id]);
  if (!isDraft(record) || record.deletedAt !== null) return null;
  if (attempt === 'running') {
    return <Notice isBusy title={t('lookup.searching', { barcode: record.barcode })} />;
  }

  const retry = (): void => void draftLookup.getState().retryDraft(record);
  const editButton = (
    <Button
      label={t('lookup.enterDetails')}
      variant="secondary"
      size="compact"
      onPress={() => router.push(`/edit/${record.id}`)}
    />
  );
  if (attempt) {
    return (
      <NoMatchNotice result={attempt} onRetry={retry}>
        {editButton}
      </NoMatchNotice>
    );
  }
  return (
    <Notice icon="barcode" title={t('record.badges.draft')} message={t('lookup.draftBody')}>
      <Button label={t('scanner.lookUp')} size="compact" onPress={retry} />
      {editButton}
    </Notice>
  );
}
