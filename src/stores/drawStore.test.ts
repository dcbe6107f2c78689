import { startTestApplication } from '@test/application';
import { buildRecords } from '@test/builders';

import { NO_FILTERS } from '@/domain/filters';

it('keeps the filters across a restart', async () => {
  const { stores, services } = await startTestApplication();
  stores.draw.getState().changeFilters({ speeds: [45] });

  const restarted = await startTestApplication({ services });

  expect(restarted.stores.drawSettings.getState().filters.speeds).toEqual([45]);
});

it('starts without filters when the stored ones are not valid', async () => {
  const { services } = await startTestApplication();
  await services.preferences.setItem('drawSettings', '{"state":{"filters":7},"version":0}');

  const restarted = await startTestApplication({ services });

  expect(restarted.stores.drawSettings.getState().filters).toEqual(NO_FILTERS);
});

it('sets the mode when the default mode changes', async () => {
  const { stores } = await startTestApplication();

  stores.settings.setState({ defaultMode: 'weighted' });

  expect(stores.drawSettings.getState().mode).toBe('weighted');
});

it('returns to the default mode when the filters are cleared', async () => {
  const { stores } = await startTestApplication();
  stores.drawSettings.setState({ mode: 'weighted' });

  stores.draw.getState().clearFilters();

  expect(stores.drawSettings.getState().mode).toBe('fair');
});

it('plays a different haptic for a draw, an undo and a refusal', async () => {
  const { stores, services } = await startTestApplication({ records: buildRecords(2) });
  const { draw, undo } = stores.draw.getState();

  await draw();
  await undo();
  await undo();

  expect(services.playHaptic.mock.calls.flat()).toEqual(['success', 'undo', 'error']);
});

it('plays no haptic when haptics are turned off', async () => {
  const { stores, services } = await startTestApplication({ records: buildRecords(2) });
  stores.settings.setState({ isHapticsEnabled: false });

  await stores.draw.getState().draw();

  expect(services.playHaptic).not.toHaveBeenCalled();
});
