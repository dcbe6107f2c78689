import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

/** At the default text size. Larger text widens the tiles until their row wraps. */
const MIN_TILE_WIDTH = 84;

interface ActionTileProps {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  /** Makes the tile a switch with this state. */
  isChecked?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  iconColor,
  isChecked,
  onPress,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} color={iconColor} />
      <AppText variant="label" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 64,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
