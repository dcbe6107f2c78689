import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsTextLarge } from '@/components/ui/fontScale';
import { IconButton } from '@/components/ui/IconButton';
import type { VinylRecord } from '@/domain/record';
import { setFavorite } from '@/services/collection/recordActions';
import { useFeedback, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

const CONTROL_SIZE = 56;

interface DrawControlsProps {
  currentRecord: VinylRecord | null;
  canDraw: boolean;
  canUndo: boolean;
}

export function DrawControls({ currentRecord, canDraw, canUndo }: DrawControlsProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { draw, undo } = stores.draw.getState();
  const { attemptWrite, playHaptic } = useFeedback();
  const isTextLarge = useIsTextLarge();
  const isFavorite = currentRecord?.favorite ?? false;

  function toggleFavorite(): void {
    if (!currentRecord) return;
    playHaptic('selection');
    void attemptWrite(() => setFavorite(stores.collection, currentRecord.id, !isFavorite));
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon="undo"
        size={CONTROL_SIZE}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={() => void undo()}
      />
      <Button
        icon={isTextLarge ? undefined : 'draw'}
        label={t('draw.action')}
        isDisabled={!canDraw}
        onPress={() => void draw()}
        style={styles.drawButton}
      />
      <IconButton
        icon={isFavorite ? 'heartFilled' : 'heart'}
        color={isFavorite ? 'favorite' : 'textPrimary'}
        size={CONTROL_SIZE}
        label={t('record.badges.favorite')}
        isChecked={isFavorite}
        isDisabled={!currentRecord}
        onPress={toggleFavorite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  drawButton: { flex: 1, minHeight: CONTROL_SIZE, paddingHorizontal: space.sm },
});
