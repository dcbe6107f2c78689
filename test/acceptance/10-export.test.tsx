import { screen } from '@testing-library/react-native';

import { buildRecord } from '../builders';
import { press, renderApp } from '../renderApp';

const records = [
  buildRecord({ artist: 'Amber Quartet' }),
  buildRecord({ artist: 'Basalt' }),
  buildRecord({ artist: 'Cinder Choir' }),
  buildRecord({ artist: 'Delta Nine', kind: 'wishlist' }),
];

it('exports the crate as a header and three rows, with no wishlist row', async () => {
  const { services } = await renderApp({ url: '/export', records });

  await press('Share 3 records');

  const lines = services.sharedFiles[0]!.text.trim().split('\r\n');
  expect(lines.map((line) => line.split(',')[0])).toEqual([
    'artist',
    'Amber Quartet',
    'Basalt',
    'Cinder Choir',
  ]);
});

it('exports the wishlist as JSON', async () => {
  const { services } = await renderApp({ url: '/export', records });

  await press('Wishlist', 'radio');
  await press(/^JSON/, 'radio');
  await press('Share 1 record');

  expect(JSON.parse(services.sharedFiles[0]!.text)).toMatchObject([{ artist: 'Delta Nine' }]);
});

it('has nothing to share for an empty list', async () => {
  await renderApp({ url: '/export' });

  expect(screen.getByRole('button', { name: 'Share 0 records' })).toBeDisabled();
});

it('says when the file could not be shared', async () => {
  const { services } = await renderApp({ url: '/export', records });
  services.shareFile.mockRejectedValue(new Error('disk full'));

  await press('Share 3 records');

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});
