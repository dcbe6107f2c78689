import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoverRecord } from '@/components/ui/CoverImage';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { ImageSource } from '@/services/covers/CoverServices';

interface CoverSheetProps {
  isOpen: boolean;
  record: CoverRecord;
  onPick: (source: ImageSource) => void;
  onRemoveCustomCover: () => void;
  onClose: () => void;
}

export function CoverSheet({
  isOpen,
  record,
  onPick,
  onRemoveCustomCover,
  onClose,
}: CoverSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasCustomCover = record.customCoverHash !== null;
  return (
    <Sheet isOpen={isOpen} title={t('cover.title')} onClose={onClose}>
      <Section footer={t('cover.privacyNote')}>
        <RowGroup>
          {record.coverUrl !== null && (
            <ListRow
              icon="cloudDownload"
              label={t('cover.useFetched')}
              isSelected={!hasCustomCover}
              onPress={onRemoveCustomCover}
            />
          )}
          <ListRow icon="camera" label={t('cover.takePhoto')} onPress={() => onPick('camera')} />
          <ListRow
            icon="photo"
            label={t('cover.chooseFromLibrary')}
            onPress={() => onPick('library')}
          />
          {hasCustomCover && (
            <ListRow
              icon="delete"
              color="error"
              label={t('cover.remove')}
              onPress={onRemoveCustomCover}
            />
          )}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
