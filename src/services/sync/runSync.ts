import { downloadCovers } from './coverTransfer';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './SyncContext';

/** One complete sync. It can be interrupted at any point, and must not overlap another. */
export async function runSync(context: SyncContext): Promise<void> {
  await pushChanges(context);
  await pullChanges(context);
  await downloadCovers(context);
}
