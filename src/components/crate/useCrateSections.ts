import { useTranslation } from 'react-i18next';

import { useOpenDuplicateGroups } from '@/components/duplicates/useOpenDuplicateGroups';
import type { IconName } from '@/components/ui/icons';
import { listRestorableRecords } from '@/domain/deletion';
import { listExcludedRecords } from '@/domain/excludedRecords';
import { useCollection, useNow } from '@/stores/hooks';

const SECTIONS = [
  { name: 'exclusions', href: '/exclusions', icon: 'excluded' },
  { name: 'duplicates', href: '/duplicates', icon: 'duplicate' },
  { name: 'deleted', href: '/deleted', icon: 'delete' },
] as const satisfies readonly { name: string; href: string; icon: IconName }[];

export type CrateSection = (typeof SECTIONS)[number] & { label: string; count: number };

/** The screens that the crate's menu and the tablet's sidebar lead to. */
export function useCrateSections(): CrateSection[] {
  const { t } = useTranslation();
  const now = useNow();
  const records = useCollection((snapshot) => snapshot.records);
  const deletedRecords = useCollection((snapshot) => snapshot.deletedRecords);
  const counts = {
    exclusions: listExcludedRecords(records, now).length,
    duplicates: useOpenDuplicateGroups().length,
    deleted: listRestorableRecords(deletedRecords, now).length,
  };
  return SECTIONS.map((section) => ({
    ...section,
    label: t(`${section.name}.title`),
    count: counts[section.name],
  }));
}
