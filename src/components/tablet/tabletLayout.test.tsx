import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp, setWindowSize, TABLET_WINDOW } from '@test/renderApp';

const NARROW_WINDOW = { width: 375, height: 820 };
const PORTRAIT_WINDOW = { width: 820, height: 1180 };

const embers = buildRecord({ artist: 'Cinder Choir', title: 'Embers' });

function renderTablet(url = '/crate', window = TABLET_WINDOW) {
  return renderApp({ url, window, records: [embers], services: { deviceType: 'tablet' } });
}

async function resizeWindow(size: typeof TABLET_WINDOW) {
  await act(() => setWindowSize(size));
  await advanceTime();
}

it('stores a draw made on a tablet with that device, even in a narrow window', async () => {
  const { getSnapshot } = await renderTablet('/', NARROW_WINDOW);

  await press('Draw');

  expect(getSnapshot().currentDraw?.device).toBe('tablet');
});

describe('the sidebar', () => {
  it.each([
    ['Crate', '/crate'],
    ['Wishlist', '/wishlist'],
    ['History', '/history'],
    ['Settings', '/settings'],
    ['Exclusions', '/exclusions'],
    ['Duplicates', '/duplicates'],
    ['Recently deleted', '/deleted'],
  ])('opens and marks %s', async (name, pathname) => {
    const { getPathname } = await renderTablet('/');

    await press(name, 'tab');

    expect(getPathname()).toBe(pathname);
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
  });

  it('opens the sign-in form from its sync status while signed out', async () => {
    const { getPathname } = await renderTablet();

    await press('Sign in to sync');

    expect(getPathname()).toBe('/sign-in');
  });

  it('returns to the same crate after other sections', async () => {
    await renderTablet();
    await press('Embers, Cinder Choir');

    for (const name of ['Exclusions', 'Duplicates', 'History', 'Crate']) await press(name, 'tab');

    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
  });
});

describe('the detail pane', () => {
  it('asks for a record while nothing is selected', async () => {
    await renderTablet();

    expect(screen.getByRole('heading', { name: 'Choose a record' })).toBeOnTheScreen();
  });

  it('shows the selected record beside the list', async () => {
    await renderTablet();

    await press('Embers, Cinder Choir');

    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Embers, Cinder Choir' })).toBeSelected();
  });

  it('keeps the selection when the tablet rotates', async () => {
    await renderTablet();
    await press('Embers, Cinder Choir');

    await resizeWindow(PORTRAIT_WINDOW);

    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
  });

  it('becomes a screen when the window narrows', async () => {
    const { getPathname } = await renderTablet();
    await press('Embers, Cinder Choir');

    await resizeWindow(NARROW_WINDOW);

    expect(getPathname()).toBe(`/record/${embers.id}`);
  });

  it('takes over the open record when the window widens', async () => {
    const { getPathname } = await renderTablet('/crate', NARROW_WINDOW);
    await press('Embers, Cinder Choir');

    await resizeWindow(TABLET_WINDOW);

    expect(getPathname()).toBe('/crate');
    expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
  });

  it('leaves another tab in front when the window changes size', async () => {
    const { getPathname } = await renderTablet('/crate', NARROW_WINDOW);
    await press('Embers, Cinder Choir');
    await press('Settings', 'tab');

    await resizeWindow(TABLET_WINDOW);
    await resizeWindow(NARROW_WINDOW);

    expect(getPathname()).toBe('/settings');
  });
});

it('gives a screen reader the actions that a drag performs', async () => {
  await renderTablet();

  await fireEvent(screen.getByRole('button', { name: /^Embers/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'showActions' },
  });

  expect(await screen.findByRole('button', { name: 'Move to Wishlist' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set aside' })).toBeOnTheScreen();
});
