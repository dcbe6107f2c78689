import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, TextInput } from 'react-native';

interface FakeModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheetModal({ ref, onDismiss, children }: FakeModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
