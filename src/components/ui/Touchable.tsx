import { use, useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { IsInSheetContext, SheetFocusContext } from './sheetFocus';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  onLongPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const ref = useRef<PressableInstance>(null);
  const sheetFocus = use(SheetFocusContext);
  const isInSheet = use(IsInSheetContext);

  function forwardPress(handler: PressableProps['onPress'], event: GestureResponderEvent): void {
    if (!isInSheet) sheetFocus.setState({ opener: ref.current });
    handler?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      ref={ref}
      role={role}
      onPress={(event) => forwardPress(onPress, event)}
      onLongPress={onLongPress && ((event) => forwardPress(onLongPress, event))}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
