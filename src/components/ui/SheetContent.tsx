import { use, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedback, useServices } from '@/stores/hooks';
import { SCREEN_MARGIN, space } from '@/theme/layout';

import { AppText } from './AppText';
import { useIsCrowded } from './fontScale';
import { IconButton } from './IconButton';
import type { SheetProps } from './Sheet';
import { IsInSheetContext, SheetFocusContext } from './sheetFocus';

/** The inside of an open sheet. While mounted it holds screen-reader focus and the back button. */
export function SheetContent({
  title,
  subtitle,
  headerAction,
  onClose,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { screenReader, interceptBackButton } = useServices();
  const { dismissToast } = useFeedback();
  const sheetFocus = use(SheetFocusContext);
  const isCrowded = useIsCrowded();
  const titleRef = useRef<TextInstance>(null);

  // An earlier toast would cover the sheet's buttons.
  useEffect(() => dismissToast(), [dismissToast]);

  useEffect(() => interceptBackButton(onClose), [interceptBackButton, onClose]);

  useEffect(() => {
    sheetFocus.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
    if (titleRef.current) screenReader.focus(titleRef.current);
    return () => sheetFocus.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
  }, [screenReader, sheetFocus]);

  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: Math.max(insets.bottom, space.xl) }]}
      >
        <View style={isCrowded ? styles.stackedHeader : styles.header}>
          <View style={[styles.titles, !isCrowded && styles.titlesBesideAction]}>
            <AppText ref={titleRef} role="heading" variant="sheetTitle" numberOfLines={3}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="secondary" color="textSecondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={isCrowded ? styles.stackedAction : styles.headerAction}>
            {headerAction ?? (
              <IconButton
                icon="close"
                variant="plain"
                color="textSecondary"
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </View>
        </View>
        {children}
      </View>
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  stackedHeader: { flexDirection: 'column-reverse' },
  titles: { gap: space.xs },
  titlesBesideAction: { flex: 1, paddingTop: space.sm },
  headerAction: { maxWidth: '50%', marginEnd: -space.sm },
  stackedAction: { alignSelf: 'flex-end', marginEnd: -space.sm },
});
