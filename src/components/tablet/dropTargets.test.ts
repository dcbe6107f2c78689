import { INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import { buildRecord } from '@test/builders';
import { TEST_NOW } from '@test/fakes/clock';

import { getDropTargets } from './dropTargets';

it.each([
  ['a crate record', {}, ['wishlist', 'exclusions']],
  ['an excluded record', { excludedUntil: INDEFINITE_EXCLUSION }, ['wishlist']],
  ['a wishlist record', { kind: 'wishlist' }, ['crate']],
] as const)('offers only the targets that would change %s', (_, fields, expected) => {
  expect(getDropTargets(buildRecord(fields), TEST_NOW.toISOString())).toEqual(expected);
});
