import type { DuplicateGroup } from '@/domain/duplicateGroup';

import { defineSyncedTable } from './syncedTable';

export const duplicateGroupsTable = defineSyncedTable<DuplicateGroup>('duplicate_groups', {
  id: 'scalar',
  recordIds: 'json',
  status: 'scalar',
  resolvedAt: 'scalar',
});
