import type { OpenDuplicateGroup } from '@/domain/duplicateDetector';
import { getDuplicateDetector } from '@/services/collection/duplicateQueries';
import { useCollection, useStores } from '@/stores/hooks';

/** The unresolved groups of suspected duplicates. A draw leaves the array's identity unchanged. */
export function useOpenDuplicateGroups(): readonly OpenDuplicateGroup[] {
  const { collection } = useStores();
  return useCollection(getDuplicateDetector(collection).getOpenGroups);
}
