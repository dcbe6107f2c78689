import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ImportPreview } from '@/services/files/readImportFile';
import { useFormats } from '@/stores/hooks';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

/** Accounts for every row of the file. */
export function ImportCounts({ preview }: { preview: ImportPreview }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const counts = [
    ['toAdd', preview.newRecords.length],
    ['present', preview.records.length - preview.newRecords.length],
    ['skipped', preview.skippedRows.length],
  ] as const;

  return (
    <View style={styles.row}>
      {counts.map(([name, count]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`import.${name}`)}, ${formatNumber(count)}`}
          style={styles.tile}
        >
          <AppText
            variant="recordTitle"
            color={count === 0 ? 'textSecondary' : name === 'toAdd' ? 'accent' : 'textPrimary'}
          >
            {formatNumber(count)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`import.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '25%',
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
