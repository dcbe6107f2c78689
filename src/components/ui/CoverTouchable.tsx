import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, Touchable, type TouchableProps } from './Touchable';

interface CoverTouchableProps extends Omit<TouchableProps, 'onPressIn' | 'onPressOut'> {
  cover: ReactNode;
  coverSize: number;
}

/**
 * A control that extends over `cover`, with `children` below it. The cover is the control's
 * sibling, because its lettering is artwork and not part of the control's visible label.
 */
export function CoverTouchable({
  cover,
  coverSize,
  style,
  ...touchableProps
}: CoverTouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <View style={style}>
      <View style={isPressed && styles.pressed}>{cover}</View>
      <Touchable
        {...touchableProps}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={{ marginTop: -coverSize, paddingTop: coverSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
