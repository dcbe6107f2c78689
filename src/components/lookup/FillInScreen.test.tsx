import { buildRecord } from '@test/builders';
import { buildRelease, neverResolve } from '@test/fakes/lookupSources';
import { createLookupFakes } from '@test/lookup';
import { press, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it('says when there is nothing to fill in', async () => {
  await renderApp({ url: '/fill-in' });

  expect(screen.getByRole('heading', { name: 'Nothing to fill in' })).toBeOnTheScreen();
});

it('shows the progress and the records that were filled in', async () => {
  const services = createLookupFakes({ primary: [buildRelease()] });
  const records = [buildRecord({ artist: 'Basalt', title: 'Low Orbit' }), buildRecord()];
  services.primarySource.lookup
    .mockResolvedValueOnce(services.primarySource.releases)
    .mockImplementation(neverResolve);
  await renderApp({ url: '/fill-in', records, services });

  await press('Start');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Low Orbit')).toBeOnTheScreen();
});

it("shows a finished run's summary on one visit only", async () => {
  await renderApp({ url: '/settings', records: [buildRecord()] });
  await press('Fill in covers and genres');
  await press('Start');
  expect(screen.getByText('Finished')).toBeOnTheScreen();

  await press('Back');
  await press('Fill in covers and genres');

  expect(screen.getByRole('heading', { name: '1 record to fill in' })).toBeOnTheScreen();
});
