import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsTextLarge } from '@/components/ui/fontScale';
import { RowGroup } from '@/components/ui/Section';
import type { BackupSummary } from '@/services/backup/backupSummary';
import { useFormats } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { getCountLabel } from './backupText';

const COLUMNS = ['now', 'inBackup'] as const;
const FIELDS = ['crateCount', 'wishlistCount', 'drawCount', 'coverCount', 'deletedCount'] as const;

interface RestoreComparisonProps {
  current: BackupSummary;
  restored: BackupSummary;
}

export function RestoreComparison({ current, restored }: RestoreComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const isTextLarge = useIsTextLarge();
  const labelStyle = isTextLarge ? styles.labelAboveCells : styles.label;
  const cellStyle = [styles.cell, isTextLarge && styles.wideCell];
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {!isTextLarge && <View style={styles.label} />}
        {COLUMNS.map((column) => (
          <View key={column} style={cellStyle}>
            <AppText variant="overline" color="textSecondary">
              {t(`backup.${column}`)}
            </AppText>
          </View>
        ))}
      </View>
      <RowGroup>
        {FIELDS.map((field) => {
          const label = getCountLabel(t, field);
          const now = formatNumber(current[field]);
          const inBackup = formatNumber(restored[field]);
          return (
            <View
              key={field}
              accessible
              role="group"
              aria-label={t('backup.comparison', { label, now, inBackup })}
              style={styles.row}
            >
              <AppText variant="secondary" style={labelStyle}>
                {label}
              </AppText>
              <View style={cellStyle}>
                <AppText color="textSecondary">{now}</AppText>
              </View>
              <View style={cellStyle}>
                <AppText variant="rowTitle">{inBackup}</AppText>
              </View>
            </View>
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
  labelAboveCells: { width: '100%' },
  cell: { alignItems: 'flex-end', minWidth: '22%' },
  wideCell: { flex: 1 },
});
