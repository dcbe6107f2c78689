import { createResolution, getResolutionId } from './duplicateResolution';

const NOW = new Date('2027-01-10T12:00:00.000Z');

it('derives the UUIDv5 of the sorted record ids', () => {
  expect(getResolutionId(['b', 'a'])).toBe('85965174-3644-5d0a-8748-c1c3e61cd478');
});

it('advances resolvedAt when the clock is behind the stored resolution', () => {
  const stored = createResolution([], ['a', 'b'], 'notDuplicate', NOW);

  expect(createResolution([stored], ['b', 'a'], 'open', new Date(0))).toEqual({
    id: stored.id,
    recordIds: ['a', 'b'],
    status: 'open',
    resolvedAt: '2027-01-10T12:00:00.001Z',
  });
});
