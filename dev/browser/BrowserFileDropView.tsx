import type { DragEvent, ReactElement } from 'react';

import type { FileDropViewProps } from '@/services/tablet/TabletServices';

/** Gives each dropped file a URI, as a device does. The library's web view gives none. */
export function BrowserFileDropView({
  onHoverChange,
  onDrop,
  children,
}: FileDropViewProps): ReactElement {
  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    onHoverChange(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    onHoverChange(false);
    onDrop(
      Array.from(event.dataTransfer.files, (file) => ({
        mimeType: file.type,
        uri: URL.createObjectURL(file),
      })),
    );
  }

  return (
    <div
      data-testid="file-drop-view"
      onDragOver={handleDragOver}
      onDragLeave={() => onHoverChange(false)}
      onDrop={handleDrop}
    >
      {children}
    </div>
  );
}
