import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { VinylRecord } from '@/domain/record';
import { useFeedback, useStores } from '@/stores/hooks';

import { CoverFan } from './CoverFan';
import { ImportStatus } from './ImportStatus';

interface ImportDoneProps {
  fileName: string;
  records: readonly VinylRecord[];
  /** Resolves to whether the import was undone. */
  onUndo: () => Promise<boolean>;
}

export function ImportDone({ fileName, records, onUndo }: ImportDoneProps): ReactElement {
  const { t } = useTranslation();
  const { fillIn } = useStores();
  const { showToast } = useFeedback();
  const canFillIn = records.some(({ coverUrl, genres }) => !coverUrl || genres.length === 0);
  const listPath = records.some(({ kind }) => kind === 'crate') ? '/crate' : '/wishlist';

  function startFillIn(): void {
    fillIn.startQueue();
    router.replace('/fill-in');
  }

  async function undoImport(): Promise<void> {
    if (await onUndo()) showToast({ message: t('import.undone') });
  }

  return (
    <ImportStatus
      fileName={fileName}
      picture={<CoverFan records={records} size={128} />}
      title={t('import.done', { count: records.length })}
      message={canFillIn ? t('import.doneBody') : undefined}
      actions={
        <>
          {canFillIn && <Button label={t('fillIn.title')} onPress={startFillIn} />}
          <Button
            label={t('import.showRecords')}
            variant={canFillIn ? 'secondary' : 'primary'}
            onPress={() => router.dismissTo(listPath)}
          />
          <Button label={t('common.undo')} variant="text" onPress={() => void undoImport()} />
        </>
      }
    />
  );
}
