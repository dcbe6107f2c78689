import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { SheetContent } from './SheetContent';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user drags the sheet away, taps outside it or goes back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Replaces the close button beside the title. */
  headerAction?: ReactNode;
  /** Rendered at the app's root: navigation hooks belong in the component that owns the sheet. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
      />
    </View>
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Background({ style }: { style?: BottomSheetBackdropProps['style'] }): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet as tall as its content, which scrolls when the window is shorter. */
export function Sheet({ isOpen, onClose, children, ...header }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented leaves it unable to open again.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      // The sheet avoids the keyboard only for its own fields, and would open behind it.
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // Otherwise the whole sheet is one screen-reader item.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + space.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent {...header} onClose={onClose}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
}));
