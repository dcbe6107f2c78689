import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useFeedback } from '@/stores/hooks';
import type { ColorName } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IsInSheetContext } from './sheetFocus';

const TONES = {
  info: { icon: 'info', color: 'accent' },
  success: { icon: 'checkCircle', color: 'success' },
  error: { icon: 'error', color: 'error' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
  /** Compact buttons. */
  children?: ReactNode;
}

/** A message inside a screen. Its title is announced when it appears or changes. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  isBusy = false,
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInSheet = use(IsInSheetContext);
  const { announce } = useFeedback();
  useEffect(() => announce(title), [announce, title]);

  return (
    <View style={[styles.card, isInSheet && styles.cardInSheet]}>
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.row}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
        )}
        <View style={styles.texts}>
          <AppText variant="secondaryStrong">{title}</AppText>
          {message ? (
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  cardInSheet: { backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
