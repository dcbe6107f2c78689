import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import { isExcluded } from '@/domain/exclusion';
import { isDraft, type VinylRecord } from '@/domain/record';
import type { Timestamp } from '@/domain/time';

/** Returns the statuses of `record`, starting with those that keep it out of the draw. */
export function getRecordBadges(
  t: TFunction,
  record: VinylRecord,
  { now, isDuplicate }: { now: Timestamp; isDuplicate: boolean },
): BadgeProps[] {
  const badges: (BadgeProps | false)[] = [
    isDraft(record) && { icon: 'edit', label: t('record.badges.draft'), color: 'accent' },
    record.kind === 'crate' &&
      isExcluded(record, now) && { icon: 'excluded', label: t('record.badges.excluded') },
    isDuplicate && { icon: 'duplicate', label: t('record.badges.duplicate') },
    record.favorite && {
      icon: 'heartFilled',
      label: t('record.badges.favorite'),
      color: 'favorite',
    },
  ];
  return badges.filter((badge) => badge !== false);
}
