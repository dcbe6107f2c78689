import type { TFunction } from 'i18next';

import type { Release } from '@/domain/release';
import { joinFacts } from '@/i18n/recordText';
import { SOURCE_NAMES } from '@/services/lookup/providers';
import type { SourceFailure } from '@/services/lookup/ReleaseFinder';

/** One line for each source that failed. */
export function describeFailures(t: TFunction, failures: readonly SourceFailure[]): string {
  return failures
    .map(({ source, reason }) => t(`lookup.failures.${reason}`, { source: SOURCE_NAMES[source] }))
    .join('\n');
}

/** What tells two editions apart, for example `12" Vinyl · Meridian · MRD 1042 · GB`. */
export function describeEdition({ mediumName, label, catalogNo, country }: Release): string {
  return joinFacts([mediumName, label, catalogNo, country]);
}
