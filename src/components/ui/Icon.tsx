import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { DIRECTIONAL_ICONS, ICONS, type IconName, type SymbolName } from './icons';

const HEART_PATH =
  'M12 20.3C6.4 16.5 3 13 3 9a4.9 4.9 0 0 1 9-2.7A4.9 4.9 0 0 1 21 9c0 4-3.4 7.5-9 11.3Z';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function SystemSymbol(props: { name: SymbolName; size: number; tint: string }): ReactElement {
  const { name, size, tint } = props;
  const { isRightToLeft } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [ios, material] = ICONS[name];
  if (Platform.OS === 'ios') return <SymbolView name={ios} size={size} tintColor={tint} />;

  // A Material symbol is a glyph, which would outgrow its box at a large system text size.
  return (
    <SymbolView
      name={{ android: material, web: material }}
      size={size / fontScale}
      tintColor={tint}
      style={[
        styles.glyph,
        { width: size, height: size },
        isRightToLeft && DIRECTIONAL_ICONS.includes(name) && styles.mirrored,
      ]}
    />
  );
}

/** Decorative: the control or row around an icon carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const tint = useTheme().colors[color];
  return (
    <View aria-hidden>
      {name === 'heart' || name === 'heartFilled' ? (
        // The Material font has outlines only, and a favourite must differ by more than colour.
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={HEART_PATH}
            fill={name === 'heartFilled' ? tint : 'none'}
            stroke={tint}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <SystemSymbol name={name} size={size} tint={tint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
