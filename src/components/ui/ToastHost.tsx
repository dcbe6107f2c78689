import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useFeedback, useStores } from '@/stores/hooks';
import { MAX_CONTENT_WIDTH, radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 88;
/** Draw also has its buttons and a line of status at the bottom. */
const DRAW_CONTROLS_CLEARANCE = 164;
/** A toast cannot scroll, so its longest message must fit the smallest phone. */
const MAX_TEXT_SCALE = 1.5;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(useStores().feedback, (state) => state.toast);
  const { dismissToast } = useFeedback();
  const clearance = usePathname() === '/' ? DRAW_CONTROLS_CLEARANCE : TAB_BAR_CLEARANCE;

  useEffect(() => {
    if (!toast) return;
    const duration = toast.action || toast.isError ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [dismissToast, toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View style={[styles.host, { bottom: insets.bottom + clearance }]}>
      <View role="status" style={styles.toast}>
        <Icon name={isError ? 'error' : 'checkCircle'} color={isError ? 'error' : 'success'} />
        {/* A tap uncovers the control underneath. A screen reader reaches that control anyway. */}
        <Pressable accessible={false} tabIndex={-1} onPress={dismissToast} style={styles.message}>
          <AppText variant="secondary" numberOfLines={6} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {message}
          </AppText>
        </Pressable>
        {action && (
          <Button
            variant="text"
            size="compact"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 14 },
}));
