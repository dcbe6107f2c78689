import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { DrawMode } from '@/domain/draw';
import type { DrawPool } from '@/domain/eligibility';
import type { VinylRecord } from '@/domain/record';
import { useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { EmptyPoolButton } from './NoPickMessage';

interface DrawStatusProps {
  pool: DrawPool;
  currentRecord: VinylRecord | null;
}

function describeOdds(
  t: TFunction,
  { pool, currentRecord }: DrawStatusProps,
  mode: DrawMode,
): string {
  const { candidates } = pool;
  if (candidates.length === 1) {
    return candidates[0]?.id === currentRecord?.id ? t('draw.onlyRepeat') : t('draw.onlyCandidate');
  }
  return mode === 'fair'
    ? t('draw.fairOdds', { total: candidates.length })
    : t('draw.weightedOdds');
}

/** The line above the buttons: a failure, why nothing can be drawn, or the odds. */
export function DrawStatus(props: DrawStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const mode = useStore(stores.drawSettings, (state) => state.mode);
  const failure = useStore(stores.draw, (state) => state.failure);
  const { candidates, emptyReason } = props.pool;

  if (failure) {
    const color = failure === 'nothingToUndo' ? 'textSecondary' : 'error';
    return (
      <View accessible role="alert" style={styles.failure}>
        <Icon name={failure === 'nothingToUndo' ? 'info' : 'error'} size={18} color={color} />
        <AppText variant="secondary" color={color} style={styles.failureText}>
          {t(`draw.${failure}`)}
        </AppText>
      </View>
    );
  }

  if (emptyReason) {
    // Without a pick, the stage shows this message in full.
    if (!props.currentRecord) return null;
    return (
      <View style={styles.emptyPool}>
        <AppText variant="secondaryStrong">{t(`draw.${emptyReason}Title`)}</AppText>
        <EmptyPoolButton reason={emptyReason} variant="text" size="compact" />
      </View>
    );
  }

  return (
    <AppText variant="secondary" color="textSecondary" isCentered>
      <AppText variant="secondaryStrong">
        {t('draw.eligibleCount', { count: candidates.length })}
      </AppText>
      {` · ${describeOdds(t, props, mode)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  failureText: { flexShrink: 1 },
  emptyPool: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    marginBottom: -space.sm,
  },
});
