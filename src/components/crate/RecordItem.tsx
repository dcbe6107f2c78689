import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraggableRecord } from '@/components/tablet/DraggableRecord';
import { useHasSidebar } from '@/components/tablet/useHasSidebar';
import { RecordRow, type RecordRowProps } from '@/components/ui/RecordRow';
import type { VinylRecord } from '@/domain/record';
import { useNow } from '@/stores/hooks';

import { getRecordBadges } from './recordBadges';
import { RecordTile } from './RecordTile';

interface RecordItemProps {
  record: VinylRecord;
  /** Null shows the record as a row. */
  tileCoverSize: number | null;
  detail?: string;
  action?: ReactNode;
  isDuplicate: boolean;
  isSelected: boolean;
  onOpen: (recordId: string) => void;
  onShowActions: (recordId: string) => void;
}

/** A row or a tile with its badges. Beside the sidebar it can be dragged. */
export function RecordItem({
  record,
  tileCoverSize,
  detail,
  action,
  isDuplicate,
  isSelected,
  onOpen,
  onShowActions,
}: RecordItemProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isDraggable = useHasSidebar();
  const showActions = (): void => onShowActions(record.id);

  const props: RecordRowProps = {
    record,
    detail,
    isSelected,
    badges: getRecordBadges(t, record, { now, isDuplicate }),
    onPress: () => onOpen(record.id),
    onLongPress: isDraggable ? undefined : showActions,
    accessibilityActions: [{ name: 'showActions', label: t('crate.recordActions') }],
    onAccessibilityAction: showActions,
  };
  const item =
    tileCoverSize === null ? (
      <RecordRow {...props} action={action} />
    ) : (
      <RecordTile {...props} coverSize={tileCoverSize} />
    );

  if (!isDraggable) return item;
  return (
    <DraggableRecord record={record} onLongPress={showActions}>
      {item}
    </DraggableRecord>
  );
}
