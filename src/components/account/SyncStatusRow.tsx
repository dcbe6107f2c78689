import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFeedback, useStores } from '@/stores/hooks';
import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { useSyncSummary } from './useSyncSummary';

const RESULT_KEYS = {
  idle: 'sync.syncedJustNow',
  syncing: 'sync.syncing',
  offline: 'sync.offline',
  failed: 'sync.failed',
} as const;

/** A row of a `RowGroup`: the state of sync, with the button that runs it. */
export function SyncStatusRow(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { account, syncStatus } = useStores();
  const { announce } = useFeedback();
  const { activity, progress } = useStore(syncStatus);
  const { icon, color, title, detail } = useSyncSummary();

  // Only a sync that the user asked for is announced; automatic ones would interrupt them.
  async function syncNow(): Promise<void> {
    await account.getState().syncNow();
    announce(t(RESULT_KEYS[syncStatus.getState().activity]));
  }

  return (
    <View style={styles.container}>
      <View accessible style={styles.summary}>
        <View style={styles.iconCircle}>
          <Icon name={icon} size={24} color={color} />
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          {detail ? (
            <AppText variant="secondary" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {progress?.totalCount ? (
        <ProgressBar label={title} fraction={progress.doneCount / progress.totalCount} />
      ) : null}
      <Button
        label={t(activity === 'failed' ? 'common.tryAgain' : 'sync.syncNow')}
        variant="secondary"
        size="compact"
        isBusy={activity === 'syncing'}
        onPress={() => void syncNow()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: space.md, padding: space.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
