import type { ComponentType, ReactNode } from 'react';

/** Something dragged in from another app. */
export interface DroppedItem {
  mimeType: string;
  /** Null for an item that is not a file, such as text. */
  uri: string | null;
}

export interface FileDropViewProps {
  onHoverChange: (isHovered: boolean) => void;
  onDrop: (items: DroppedItem[]) => void;
  children: ReactNode;
}

export interface TabletServices {
  /** Accepts items of any type, so that the app can say why it refuses one. */
  FileDropView: ComponentType<FileDropViewProps>;
}
