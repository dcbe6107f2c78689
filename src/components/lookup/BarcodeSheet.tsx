import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { normalizeBarcode, removeBarcodeSeparators } from '@/domain/barcode';
import { convertDigitsToAscii } from '@/domain/digits';
import { useFeedback } from '@/stores/hooks';

interface BarcodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Gets the digits of a valid barcode. */
  onSubmit: (barcode: string) => void;
}

function BarcodeForm({ onSubmit }: Pick<BarcodeSheetProps, 'onSubmit'>): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useFeedback();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(): void {
    const barcode = removeBarcodeSeparators(convertDigitsToAscii(text));
    if (normalizeBarcode(barcode) === null) {
      playHaptic('error');
      setIsInvalid(true);
      return;
    }
    Keyboard.dismiss();
    onSubmit(barcode);
  }

  return (
    <>
      <TextField
        label={t('record.fields.barcode')}
        value={text}
        error={isInvalid ? t('form.errors.invalidBarcode') : undefined}
        inputMode="numeric"
        autoFocus
        onChangeText={(value) => {
          setText(value);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitText}
      />
      <Button label={t('scanner.lookUp')} onPress={submitText} />
    </>
  );
}

export function BarcodeSheet({ isOpen, onClose, onSubmit }: BarcodeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('scanner.typeBarcode')} onClose={onClose}>
      <BarcodeForm
        onSubmit={(barcode) => {
          onClose();
          onSubmit(barcode);
        }}
      />
    </Sheet>
  );
}
