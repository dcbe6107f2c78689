import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { VinylRecord } from '@/domain/record';

import { ExclusionOptions } from './ExclusionOptions';
import { useRecordActions } from './useRecordActions';

interface ExclusionSheetProps {
  record: VinylRecord;
  isOpen: boolean;
  onClose: () => void;
}

export function ExclusionSheet({ record, isOpen, onClose }: ExclusionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { exclude } = useRecordActions();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('recordActions.exclude')}
      subtitle={t('exclusions.explanation')}
      onClose={onClose}
    >
      <ExclusionOptions
        onSelect={(until) => {
          onClose();
          void exclude(record, until);
        }}
      />
    </Sheet>
  );
}
