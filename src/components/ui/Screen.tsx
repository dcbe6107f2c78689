import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { useIsCrowded } from './fontScale';

/** The padding that the end of scrolling content needs to clear the tab bar or the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + space.lg;
}

/** Fills the window below the status bar. Its content adds `useBottomPadding` itself. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}>
      {children}
    </View>
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  /** Stays below the content and above the keyboard. In a crowded window it ends the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with one scrolling column, for forms and settings. It keeps clear of the keyboard. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const isCrowded = useIsCrowded();
  const hasFixedFooter = Boolean(footer) && !isCrowded;
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.column}>{header}</View>
        <ScrollView
          // A hardware keyboard must be able to scroll content that has no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            !hasFixedFooter && { paddingBottom },
          ]}
        >
          {children}
          {footer && isCrowded ? <View style={styles.scrollingFooter}>{footer}</View> : null}
        </ScrollView>
        {hasFixedFooter && (
          <View style={[styles.column, styles.footer, { paddingBottom }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN },
  content: {
    flexGrow: 1,
    gap: space.xxl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
  scrollingFooter: { gap: space.sm, marginTop: 'auto' },
  footer: { gap: space.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: space.md },
}));
