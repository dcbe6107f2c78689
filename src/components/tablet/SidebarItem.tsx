import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import { useFeedback, useFormats, useNow } from '@/stores/hooks';
import { MIN_TARGET_SIZE, radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { getDropTargets } from './dropTargets';
import { useIsSidebarCompact } from './paneWidths';
import { useRecordDrag } from './RecordDragContext';

/** The rail has no room to grow with the text. */
const MAX_COMPACT_TEXT_SCALE = 1.2;

interface SidebarItemProps {
  /** The section's name. Some sections are also a `DropTarget` of that name. */
  name: string;
  label: string;
  icon: IconName;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SidebarItem({
  name,
  label,
  icon,
  count = 0,
  isSelected,
  onPress,
}: SidebarItemProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsSidebarCompact();
  const { formatNumber } = useFormats();
  const { playHaptic } = useFeedback();
  const { store } = useRecordDrag();
  const now = useNow();
  const viewRef = useRef<ViewInstance>(null);
  const dropTarget = useStore(
    store,
    ({ record }) => record && getDropTargets(record, now).find((target) => target === name),
  );
  const isHovered = useStore(store, (state) => state.hoveredTarget === name);

  useEffect(() => {
    if (!dropTarget) return;
    viewRef.current?.measureInWindow((x, y, width, height) =>
      store.getState().setTargetFrame(dropTarget, { x, y, width, height }),
    );
  }, [dropTarget, store]);

  useEffect(() => {
    if (isHovered) playHaptic('selection');
  }, [isHovered, playHaptic]);

  const idleColor = isSelected || dropTarget ? 'accent' : 'textPrimary';
  const color = isHovered ? 'onAccent' : idleColor;
  const countText = count > 0 ? formatNumber(count) : null;
  const regularVariant = isSelected ? 'rowTitle' : 'body';
  const maxTextScale = isCompact ? MAX_COMPACT_TEXT_SCALE : undefined;

  return (
    <View ref={viewRef} collapsable={false}>
      <Touchable
        role="tab"
        aria-label={countText ? `${label}, ${countText}` : label}
        aria-selected={isSelected}
        onPress={onPress}
        style={[
          styles.item,
          isCompact ? styles.compact : styles.regular,
          isSelected && styles.selected,
          dropTarget && styles.dropTarget,
          isHovered && styles.hovered,
        ]}
      >
        <Icon name={icon} color={color} />
        <AppText
          variant={isCompact ? 'smallLabel' : regularVariant}
          color={color}
          isCentered={isCompact}
          maxFontSizeMultiplier={maxTextScale}
          style={!isCompact && styles.label}
        >
          {label}
        </AppText>
        {countText && (
          <AppText
            variant={isCompact ? 'smallLabel' : 'secondary'}
            color={isHovered ? 'onAccent' : 'textSecondary'}
            maxFontSizeMultiplier={maxTextScale}
            style={isCompact && styles.compactCount}
          >
            {countText}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  regular: { flexDirection: 'row', gap: space.md, paddingHorizontal: 10 },
  compact: { gap: space.xs },
  selected: { backgroundColor: colors.surfaceRaised },
  dropTarget: { borderStyle: 'dashed', borderColor: colors.accent },
  hovered: { borderStyle: 'solid', backgroundColor: colors.accent },
  label: { flex: 1, minWidth: 0 },
  compactCount: { position: 'absolute', top: space.xs, start: '50%', marginStart: 14 },
}));
