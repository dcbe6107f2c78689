import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { VinylRecord } from '@/domain/record';
import { updateRecord } from '@/services/collection/recordActions';
import { importCover } from '@/services/covers/importCover';
import type { DroppedItem } from '@/services/tablet/TabletServices';
import { useFeedback, useStores } from '@/stores/hooks';
import { radius, space } from '@/theme/layout';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

interface CoverDropTargetProps {
  record: VinylRecord;
  /** The cover. */
  children: ReactNode;
}

/** Makes an image dropped from another app the record's custom cover, as the edit form also can. */
export function CoverDropTarget({ record, children }: CoverDropTargetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stores = useStores();
  const { FileDropView } = stores.services;
  const { attemptWrite, playHaptic, showError, showUndoToast } = useFeedback();
  const [isHovered, setIsHovered] = useState(false);
  const [isImporting, setIsImporting] = useState(false);

  function setCover(customCoverHash: string | null): Promise<VinylRecord> {
    return updateRecord(stores.collection, record.id, { customCoverHash });
  }

  async function handleDrop(items: DroppedItem[]): Promise<void> {
    const uri = items.find((item) => item.mimeType.startsWith('image/'))?.uri;
    if (!uri) return showError(t('tablet.notAnImage'));

    setIsImporting(true);
    const hash = await importCover(stores, uri).catch(() => null);
    setIsImporting(false);
    if (hash === null) return showError(t('cover.failed'));

    if (await attemptWrite(() => setCover(hash))) {
      playHaptic('success');
      showUndoToast(t('tablet.coverChanged'), () => setCover(record.customCoverHash));
    }
  }

  return (
    <FileDropView onHoverChange={setIsHovered} onDrop={(items) => void handleDrop(items)}>
      <View collapsable={false}>
        {children}
        {(isHovered || isImporting) && (
          <View style={styles.overlay}>
            {isImporting ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            ) : (
              <Badge icon="photo" label={t('tablet.dropCover')} color="onAccent" fill="accent" />
            )}
          </View>
        )}
      </View>
    </FileDropView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.cover,
    backgroundColor: colors.shadow,
    pointerEvents: 'none',
  },
}));
