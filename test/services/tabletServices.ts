import type { FileDropViewProps } from '@/services/tablet/TabletServices';

/** A test drops items by calling the `onDrop` prop of the view's last render. */
export function createTestTabletServices() {
  return { FileDropView: jest.fn(({ children }: FileDropViewProps) => children) };
}
