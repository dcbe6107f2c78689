import { use, useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { IsInSheetContext, SheetFocusContext } from './sheetFocus';

export const PRESSED_OPACITY = 0.65;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  onLongPress,
  onAccessibilityAction,
  ...pressableProps
}: TouchableProps): ReactElement {
  const ref = useRef<PressableInstance>(null);
  const sheetFocus = use(SheetFocusContext);
  const isInSheet = use(IsInSheetContext);

  function forwardEvent<Event>(
    handler: ((event: Event) => unknown) | null | undefined,
    event: Event,
  ): void {
    if (!isInSheet) sheetFocus.setState({ opener: ref.current });
    handler?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      ref={ref}
      role={role}
      onPress={(event) => forwardEvent(onPress, event)}
      onLongPress={onLongPress && ((event) => forwardEvent(onLongPress, event))}
      onAccessibilityAction={
        onAccessibilityAction && ((event) => forwardEvent(onAccessibilityAction, event))
      }
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
