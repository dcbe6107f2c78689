import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CoverImage, type CoverRecord } from '@/components/ui/CoverImage';
import { CoverWithDisc } from '@/components/ui/CoverWithDisc';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import type { ImageSource } from '@/services/covers/CoverServices';
import { useServices } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { CoverSheet } from './CoverSheet';
import type { CoverPicker } from './useCoverPicker';
import type { FormControl } from './useRecordForm';

const COVER_SIZE = 108;

interface CoverFieldProps {
  control: FormControl;
  /** The record as typed so far. */
  record: CoverRecord;
  picker: CoverPicker;
  /** Shown beside the cover, above its button. */
  children: ReactNode;
}

export function CoverField({ control, record, picker, children }: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const { cameraAccess } = useServices();
  const { onChange } = useController({ control, name: 'customCoverHash' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBusy = picker.status === 'busy';
  const hasCover = record.customCoverHash !== null || record.coverUrl !== null;

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  async function pickCover(source: ImageSource): Promise<void> {
    setIsSheetOpen(false);
    const hash = await picker.pickCover(source);
    if (hash !== null) onChange(hash);
  }

  function removeCustomCover(): void {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {/* A second target for the button's action, which screen readers need only once. */}
        <Touchable aria-hidden tabIndex={-1} onPress={isBusy ? undefined : openSheet}>
          <CoverWithDisc size={COVER_SIZE}>
            <CoverImage record={record} size={COVER_SIZE} />
          </CoverWithDisc>
        </Touchable>
        <View style={styles.controls}>
          {children}
          <Button
            variant="secondary"
            size="compact"
            icon="camera"
            label={t(hasCover ? 'cover.change' : 'cover.add')}
            isBusy={isBusy}
            onPress={openSheet}
          />
        </View>
      </View>
      {picker.status === 'denied' && (
        <Notice
          icon="cameraOff"
          title={t('cover.cameraDeniedTitle')}
          message={t('cover.cameraDeniedBody')}
        >
          <Button
            variant="secondary"
            size="compact"
            label={t('scanner.openSettings')}
            onPress={() => void cameraAccess.openSettings()}
          />
        </Notice>
      )}
      {picker.status === 'failed' && <Notice tone="error" title={t('cover.failed')} />}
      <CoverSheet
        isOpen={isSheetOpen}
        record={record}
        onPick={(source) => void pickCover(source)}
        onRemoveCustomCover={removeCustomCover}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  controls: { flexGrow: 1, flexShrink: 1, minWidth: 160, maxWidth: '100%', gap: space.sm },
});
