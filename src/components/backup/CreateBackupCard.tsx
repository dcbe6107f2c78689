import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { BlankCover } from '@/components/ui/CoverWithDisc';
import { Notice } from '@/components/ui/Notice';
import { useCollection, useFormats, useStores } from '@/stores/hooks';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { describeBackupError, getCountLabel } from './backupText';
import { useCollectionSummary } from './useCollectionSummary';

const TILE_FIELDS = ['crateCount', 'wishlistCount', 'drawCount', 'coverCount'] as const;
// At the default text size. Larger text widens them until each has a row.
const MIN_TILE_WIDTH = 110;
const MIN_INTRO_WIDTH = 160;

function CountTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormats();
  const { fontScale } = useWindowDimensions();
  const summary = useCollectionSummary();
  return (
    <View style={styles.tiles}>
      {TILE_FIELDS.map((field) => (
        <View
          key={field}
          accessible
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <AppText variant="overline" color="textSecondary">
            {getCountLabel(t, field)}
          </AppText>
          <AppText variant="sheetTitle">{formatNumber(summary[field])}</AppText>
        </View>
      ))}
    </View>
  );
}

export function CreateBackupCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activity, writeError, shareBackup } = useStore(useStores().backup);
  const { fontScale } = useWindowDimensions();
  const hasRecords = useCollection((snapshot) => snapshot.recordsById.size > 0);

  return (
    <View style={styles.card}>
      <View style={styles.intro}>
        <BlankCover size={76} icon="backup" />
        <AppText
          variant="secondary"
          color="textSecondary"
          style={[styles.introText, { flexBasis: MIN_INTRO_WIDTH * fontScale }]}
        >
          {hasRecords ? t('backup.intro') : t('backup.emptyIntro')}
        </AppText>
      </View>
      {hasRecords && <CountTiles />}
      {writeError !== null && (
        <Notice
          tone="error"
          title={t('backup.createFailed')}
          message={describeBackupError(t, writeError, 'storage')}
        />
      )}
      {hasRecords && (
        <Button
          label={t('backup.create')}
          icon="export"
          isBusy={activity === 'writing'}
          isDisabled={activity !== null}
          onPress={() => void shareBackup()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: space.lg },
  intro: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xl,
    paddingVertical: space.sm,
  },
  introText: { flexGrow: 1, flexShrink: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
