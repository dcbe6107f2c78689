import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { findRecord } from '@/domain/collection';
import { isDeletionExpired } from '@/domain/deletion';
import { useCollection, useNow } from '@/stores/hooks';
import { SCREEN_MARGIN, space } from '@/theme/layout';

import { GoToCrateButton } from './GoToCrateButton';
import { RecordContent } from './RecordContent';

interface RecordDetailProps {
  recordId: string;
  /** True beside a list in a wide window, where there is nothing to go back to. */
  isPane?: boolean;
}

export function RecordDetail({ recordId, isPane = false }: RecordDetailProps): ReactElement {
  const { t } = useTranslation();
  const record = useCollection((snapshot) => findRecord(snapshot, recordId));
  const now = useNow();

  if (record && !isDeletionExpired(record, now)) {
    return <RecordContent key={record.id} record={record} isPane={isPane} />;
  }
  return (
    <Screen>
      <View style={styles.toolbar}>{!isPane && <BackButton />}</View>
      <EmptyState
        icon="search"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundBody')}
      >
        {!isPane && <GoToCrateButton />}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: space.md },
});
