import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { BlankCover } from '@/components/ui/CoverWithDisc';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MAX_IMPORT_MEGABYTES } from '@/domain/import/importResult';
import { MAX_RECORD_COUNT } from '@/domain/record';
import { useStores } from '@/stores/hooks';
import { createImportStore } from '@/stores/importStore';
import { useTheme } from '@/theme/useTheme';

import { ImportDone } from './ImportDone';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import { ImportStatus } from './ImportStatus';

const PICTURE_SIZE = 132;

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stores = useStores();
  const [store] = useState(() => createImportStore(stores));
  const { step, chooseFile, cancel, changeOptions, confirm, undo } = useStore(store);
  useEffect(() => cancel, [cancel]);

  const handleChooseFile = (): void => void chooseFile();

  switch (step.name) {
    case 'start':
      return <ImportStart onChooseFile={handleChooseFile} />;
    case 'reading':
      return (
        <ImportStatus
          fileName={step.fileName}
          picture={<BlankCover size={PICTURE_SIZE} icon="document" />}
          title={t('import.reading')}
          actions={<Button label={t('common.cancel')} variant="secondary" onPress={cancel} />}
        >
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        </ImportStatus>
      );
    case 'failed':
      return (
        <ImportStatus
          fileName={step.fileName}
          picture={<BlankCover size={PICTURE_SIZE} icon="warning" />}
          title={t('import.failedTitle')}
          message={t(`import.failures.${step.failure}`, {
            megabytes: MAX_IMPORT_MEGABYTES,
            limit: MAX_RECORD_COUNT,
          })}
          actions={<Button label={t('import.chooseAnother')} onPress={handleChooseFile} />}
        />
      );
    case 'preview':
      return (
        <ImportReview
          step={step}
          onChangeOptions={(changes) => void changeOptions(changes)}
          onChooseFile={handleChooseFile}
          onConfirm={() => void confirm()}
        />
      );
    case 'importing':
      return (
        <ImportStatus
          fileName={step.fileName}
          picture={<BlankCover size={PICTURE_SIZE} icon="import" />}
          title={t('import.importing')}
        >
          <ProgressBar label={t('import.importing')} fraction={step.fraction} />
        </ImportStatus>
      );
    case 'done':
      return <ImportDone fileName={step.fileName} records={step.records} onUndo={undo} />;
  }
}
