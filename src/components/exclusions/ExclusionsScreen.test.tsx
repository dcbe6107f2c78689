import { buildRecord } from '@test/builders';
import { DAY_MS } from '@test/fakes/clock';
import { press, renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

import { getExclusionEnd } from '@/domain/exclusion';

const record = buildRecord({
  artist: 'Cinder Choir',
  title: 'Embers',
  excludedUntil: getExclusionEnd(new Date(2027, 0, 11)),
});

function renderExclusions() {
  return renderApp({ url: '/exclusions', records: [record, buildRecord()] });
}

it('lists an excluded record with its last day', async () => {
  await renderExclusions();

  expect(screen.getByText('1 record set aside')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Embers, Cinder Choir, Until 11 Jan 2027' }),
  ).toBeOnTheScreen();
});

it('clears an exclusion', async () => {
  const { getSnapshot } = await renderExclusions();

  await press('Bring back: Embers by Cinder Choir');

  expect(getSnapshot().recordsById.get(record.id)?.excludedUntil).toBeNull();
});

it('drops an exclusion that ended while the app was in the background', async () => {
  const { services, stores } = await renderExclusions();

  services.clock.advance(3 * DAY_MS);
  await act(() => stores.time.getState().notifyForeground());

  expect(screen.getByRole('heading', { name: 'Nothing is set aside' })).toBeOnTheScreen();
});
