import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { goBack } from '@/components/ui/BackButton';
import { Touchable } from '@/components/ui/Touchable';
import type { RecordKind } from '@/domain/record';
import { useStores } from '@/stores/hooks';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, space } from '@/theme/layout';

const MAX_TEXT_SCALE = 1.5;
/** Equal sides keep the title centred, until a long label needs more. */
const SIDE_WIDTH = 64;

interface ScannerHeaderProps {
  kind: RecordKind;
  /** The control at the end of the row. */
  children?: ReactNode;
}

export function ScannerHeader({ kind, children }: ScannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasAddedRecords = useStore(useStores().scan, (state) => state.addedCount > 0);
  return (
    <View style={[styles.header, { paddingTop: top + space.md }]}>
      <View style={styles.side}>
        <Touchable onPress={goBack} style={styles.exit}>
          <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t(hasAddedRecords ? 'common.done' : 'common.cancel')}
          </AppText>
        </Touchable>
      </View>
      <AppText
        role="heading"
        variant="rowTitle"
        isCentered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.title}
      >
        {t(kind === 'wishlist' ? 'scanner.wishlistTitle' : 'common.addRecord')}
      </AppText>
      <View style={[styles.side, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.md,
  },
  side: { flexGrow: 1, alignItems: 'flex-start' },
  end: { flexBasis: SIDE_WIDTH, alignItems: 'flex-end' },
  exit: { justifyContent: 'center', minWidth: SIDE_WIDTH, minHeight: MIN_TARGET_SIZE },
  title: { flexShrink: 1 },
});
