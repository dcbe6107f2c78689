import { DragDropContentView } from 'expo-drag-drop-content-view';
import type { ReactElement } from 'react';

import type { FileDropViewProps } from '@/services/tablet/TabletServices';

export function NativeFileDropView({
  onHoverChange,
  onDrop,
  children,
}: FileDropViewProps): ReactElement {
  return (
    <DragDropContentView
      onEnter={() => onHoverChange(true)}
      onExit={() => onHoverChange(false)}
      onDragEnd={() => onHoverChange(false)}
      onDrop={({ assets }) =>
        onDrop(assets.map(({ type, uri }) => ({ mimeType: type, uri: uri ?? null })))
      }
    >
      {children}
    </DragDropContentView>
  );
}
