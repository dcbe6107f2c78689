import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordRow } from '@/components/ui/RecordRow';
import { Section } from '@/components/ui/Section';
import type { ImportedRecord } from '@/domain/import/importResult';
import { describePressing, joinFacts } from '@/i18n/recordText';
import { space } from '@/theme/layout';

const RECORD_COUNT = 3;

/** Shows at a glance whether the columns are matched correctly. */
export function FirstRecords({ records }: { records: readonly ImportedRecord[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('import.firstRecords')}>
      <View style={styles.rows}>
        {records.slice(0, RECORD_COUNT).map((record, index) => (
          <RecordRow
            key={index}
            // Nothing is fetched for a file that the user has not accepted yet.
            record={{ ...record, id: record.id ?? record.title, coverUrl: null }}
            detail={joinFacts([describePressing(t, { ...record, year: null }), record.label])}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.sm } });
