import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { CoverImage } from '@/components/ui/CoverImage';
import { CoverTouchable } from '@/components/ui/CoverTouchable';
import { CoverWithDisc } from '@/components/ui/CoverWithDisc';
import { CrossFade } from '@/components/ui/CrossFade';
import type { VinylRecord } from '@/domain/record';
import { describeRecord } from '@/i18n/recordText';
import { useCollection, useStores } from '@/stores/hooks';

import { SwipeToUndo } from './SwipeToUndo';
import { SLIDE_IN_MS, useDiscMotion } from './useDiscMotion';

const COVER_FADE_MS = 120;

interface PickCoverProps {
  record: VinylRecord;
  size: number;
  canUndo: boolean;
}

export function PickCover({ record, size, canUndo }: PickCoverProps): ReactElement {
  const { t } = useTranslation();
  const { undo } = useStores().draw.getState();
  const drawId = useCollection((snapshot) => snapshot.currentDraw?.id ?? '');
  const discStyle = useDiscMotion(drawId, size);
  const swipeDistance = useSharedValue(0);

  function openRecord(): void {
    // The cover moves with the pointer, so the end of a swipe can also arrive as a press.
    if (swipeDistance.get() < 1) router.push(`/record/${record.id}`);
  }

  return (
    <SwipeToUndo distance={swipeDistance} canUndo={canUndo} onUndo={() => void undo()}>
      <CoverTouchable
        aria-label={describeRecord(t, record)}
        accessibilityHint={t('draw.openHint')}
        accessibilityActions={canUndo ? [{ name: 'undo', label: t('common.undo') }] : []}
        onAccessibilityAction={(event) => {
          if (event.nativeEvent.actionName === 'undo') void undo();
        }}
        onPress={openRecord}
        coverSize={size}
        cover={
          <CoverWithDisc size={size} discStyle={discStyle}>
            <CrossFade
              item={record}
              delayMs={SLIDE_IN_MS - COVER_FADE_MS / 2}
              durationMs={COVER_FADE_MS}
              renderItem={(item) => <CoverImage record={item} size={size} />}
            />
          </CoverWithDisc>
        }
      />
    </SwipeToUndo>
  );
}
