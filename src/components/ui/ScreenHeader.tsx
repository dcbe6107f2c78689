import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SCREEN_MARGIN, space } from '@/theme/layout';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

const MAX_TITLE_SCALE = 1.5;

interface ScreenHeaderProps {
  title: string;
  /** One quiet line of figures. */
  subtitle?: string;
  /** Left out on the first screen of a tab, which has the large title. */
  leading?: 'back' | 'close';
  /** The controls beside the title. They wrap below it when the line is too short. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titleGroup}>
          {leading && <BackButton kind={leading} />}
          <AppText
            role="heading"
            variant={leading ? 'sheetTitle' : 'pageTitle'}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
      {subtitle ? (
        <AppText variant="secondary" color="textSecondary" style={leading && styles.spaced}>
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
