import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RecordRow } from '@/components/ui/RecordRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { describeRejection } from '@/i18n/syncText';
import { useFormats } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { useRejections } from './useSyncSummary';

/** The rows that the server refused. Records past `maxCount` appear as earlier ones are corrected. */
export function RejectedRecords({ maxCount }: { maxCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { records, otherCount, totalCount } = useRejections();
  if (totalCount === 0) return null;

  return (
    <Section
      title={t('sync.rejectedCount', { count: totalCount })}
      footer={t('sync.rejectedFooter')}
    >
      <RowGroup>
        {records.slice(0, maxCount).map(({ record, reason }) => (
          <View key={record.id} style={styles.row}>
            <RecordRow
              record={record}
              detail={describeRejection(t, reason)}
              onPress={() => router.push(`/edit/${record.id}`)}
            />
          </View>
        ))}
        {otherCount > 0 && (
          <ListRow label={t('sync.rejectedHistory')} value={formatNumber(otherCount)} />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
