import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { RecordKind } from '@/domain/record';
import { useStores } from '@/stores/hooks';

import { returnToScanner } from './addRoutes';

interface SaveDraftButtonProps {
  barcode: string;
  kind: RecordKind;
}

/** For a connection that counts as online but reaches no source, as in a basement shop. */
export function SaveDraftButton({ barcode, kind }: SaveDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const { scan } = useStores();
  const [isDisabled, setIsDisabled] = useState(false);

  async function saveDraft(): Promise<void> {
    setIsDisabled(true);
    const isSaved = await scan.getState().saveDraft(barcode, kind);
    if (isSaved) returnToScanner(kind);
    else setIsDisabled(false);
  }

  return (
    <Button
      label={t('lookup.saveForLater')}
      variant="secondary"
      size="compact"
      isDisabled={isDisabled}
      onPress={() => void saveDraft()}
    />
  );
}
