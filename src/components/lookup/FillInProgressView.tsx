import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RecordRow } from '@/components/ui/RecordRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { joinFacts } from '@/i18n/recordText';
import { selectUncheckedRecords, type FillInProgress } from '@/stores/fillInStore';
import { useCollection, useFormats, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

interface FillInProgressViewProps {
  progress: FillInProgress;
  status: Exclude<FillInProgress['status'], 'idle'>;
}

export function FillInProgressView({ progress, status }: FillInProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const waitReason = useStore(useStores().fillIn.activity, (state) => state.waitReason);
  const records = useCollection((snapshot) => snapshot.records);

  const { filledCount, unmatchedCount, failedCount, lastCheckedId } = progress;
  const checked = filledCount + unmatchedCount + failedCount;
  const total =
    checked + (status === 'finished' ? 0 : selectUncheckedRecords(records, lastCheckedId).length);
  const recentRecords = progress.recentlyFilledIds.flatMap(
    (id) => records.find((record) => record.id === id) ?? [],
  );

  return (
    <>
      <View style={styles.summary}>
        <View accessible>
          <AppText variant="overline" color={status === 'finished' ? 'success' : 'accent'}>
            {t(`fillIn.status.${status}`)}
          </AppText>
          <AppText variant="pageTitle">{t('fillIn.progress', { checked, total })}</AppText>
        </View>
        <ProgressBar label={t('fillIn.title')} fraction={total > 0 ? checked / total : 1} />
        {status === 'running' && (
          <AppText variant="caption" color="textSecondary">
            {t('fillIn.pace')}
          </AppText>
        )}
      </View>
      {waitReason && (
        <Notice
          icon={waitReason === 'offline' ? 'offline' : 'warning'}
          title={t(waitReason === 'offline' ? 'lookup.offline' : 'fillIn.sourceFailed')}
          message={t('fillIn.waitingBody')}
        />
      )}
      <RowGroup>
        <ListRow icon="check" label={t('fillIn.filled')} value={formatNumber(filledCount)} />
        <ListRow icon="search" label={t('fillIn.unmatched')} value={formatNumber(unmatchedCount)} />
        {failedCount > 0 && (
          <ListRow icon="warning" label={t('fillIn.failed')} value={formatNumber(failedCount)} />
        )}
      </RowGroup>
      {recentRecords.length > 0 && (
        <Section title={t('fillIn.recent')} footer={t('lookup.primaryCredit')}>
          <View style={styles.rows}>
            {recentRecords.map((record) => (
              <RecordRow key={record.id} record={record} detail={joinFacts(record.genres)} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  rows: { marginHorizontal: -space.sm },
});
