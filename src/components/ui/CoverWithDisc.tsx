import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '@/theme/layout';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { Disc } from './Disc';
import { Icon } from './Icon';
import type { IconName } from './icons';

/** How far the disc sticks out of the cover, as a fraction of the cover's size. */
export const DISC_OVERHANG = 0.28;
const DISC_SCALE = 0.94;

interface CoverWithDiscProps {
  size: number;
  discStyle?: ComponentProps<typeof Animated.View>['style'];
  /** The cover. */
  children: ReactNode;
}

/** The app's signature. It keeps its direction in right-to-left layouts, as a real sleeve does. */
export function CoverWithDisc({ size, discStyle, children }: CoverWithDiscProps): ReactElement {
  const styles = useStyles();
  const { colors, isRightToLeft } = useTheme();
  const discSize = size * DISC_SCALE;
  const discOffset = size * (1 + DISC_OVERHANG) - discSize;
  return (
    <View aria-hidden style={{ width: size * (1 + DISC_OVERHANG), height: size }}>
      <Animated.View
        style={[
          styles.disc,
          { top: (size - discSize) / 2, start: isRightToLeft ? 0 : discOffset },
          discStyle,
        ]}
      >
        <Disc size={discSize} labelColor={colors.accent} />
      </Animated.View>
      <View style={[styles.cover, { width: size, height: size }, isRightToLeft && styles.atEnd]}>
        {children}
      </View>
    </View>
  );
}

/** A cover with only an icon on it, for states that have no record to show. */
export function BlankCover({ size, icon }: { size: number; icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <CoverWithDisc size={size}>
      <View style={styles.blank}>
        <Icon name={icon} size={Math.max(24, Math.round(size * 0.22))} color="textSecondary" />
      </View>
    </CoverWithDisc>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { position: 'absolute' },
  cover: { borderRadius: radius.cover, boxShadow: `0 10px 28px ${colors.shadow}` },
  atEnd: { alignSelf: 'flex-end' },
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.cover,
    backgroundColor: colors.surface,
  },
}));
