import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SCREEN_MARGIN, space } from '@/theme/layout';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useIsCrowded } from './fontScale';

/** Keeps a header that stays above a list to about a quarter of a crowded window. */
const CROWDED_MAX_SCALES = { pageTitle: 1, sheetTitle: 1.3, secondary: 1.3 };

interface ScreenHeaderProps {
  title: string;
  /** One quiet line of figures. */
  subtitle?: string;
  /** Left out on the first screen of a tab, which has the large title. */
  leading?: 'back' | 'close';
  /** Uses the small title on a tab's first screen too, to leave room for the controls. */
  isCompact?: boolean;
  /** The controls beside the title. They wrap below it when the line is too short. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  isCompact = false,
  children,
}: ScreenHeaderProps): ReactElement {
  const maxScales = useIsCrowded() ? CROWDED_MAX_SCALES : undefined;
  const titleVariant = leading || isCompact ? 'sheetTitle' : 'pageTitle';

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titleGroup}>
          {leading && <BackButton kind={leading} />}
          <AppText
            role="heading"
            variant={titleVariant}
            maxFontSizeMultiplier={maxScales?.[titleVariant]}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
      {subtitle ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={maxScales?.secondary}
          style={leading && styles.spaced}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: space.md, maxWidth: '100%' },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  spaced: { marginTop: space.sm },
});
