import { Children, Fragment, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { IsInSheetContext } from './sheetFocus';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Any content under a small heading, with an optional note below it. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="overline" color="textSecondary">
          {title}
        </AppText>
      ) : null}
      {children}
      {footer ? (
        <AppText variant="caption" color="textSecondary">
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

/** A card that separates its children, usually `ListRow`s, with hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isInSheet = use(IsInSheetContext);
  return (
    <View style={[styles.card, isInSheet && styles.cardInSheet]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: space.sm },
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  cardInSheet: { backgroundColor: colors.background },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: space.lg,
    backgroundColor: colors.separator,
  },
}));
