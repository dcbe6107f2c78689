import { useEffect, useState, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { findRecord } from '@/domain/collection';
import { getRecordTitle, joinFacts } from '@/i18n/recordText';
import { useCollection } from '@/stores/hooks';

import { RecordMenu } from './RecordMenu';

interface RecordActionsSheetProps {
  /** Null closes the sheet. */
  recordId: string | null;
  onClose: () => void;
}

/** The menu that a long press on a record opens. */
export function RecordActionsSheet({
  recordId,
  onClose,
}: RecordActionsSheetProps): ReactElement | null {
  const record = useCollection((snapshot) => (recordId ? findRecord(snapshot, recordId) : null));
  const isOpen = record?.deletedAt === null;

  // The last record stays rendered, so the sheet keeps its content while it animates out.
  const [shownRecord, setShownRecord] = useState(record);
  if (isOpen && record !== shownRecord) setShownRecord(record);

  // A sync can delete the record while its menu is open.
  useEffect(() => {
    if (recordId !== null && !isOpen) onClose();
  }, [isOpen, onClose, recordId]);

  if (!shownRecord) return null;
  return (
    <Sheet
      isOpen={isOpen}
      title={getRecordTitle(shownRecord)}
      subtitle={joinFacts([shownRecord.artist, shownRecord.year])}
      onClose={onClose}
    >
      <RecordMenu key={shownRecord.id} record={shownRecord} onClose={onClose} />
    </Sheet>
  );
}
