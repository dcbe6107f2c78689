import { buildRecord } from '@test/builders';
import { press, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

it('dismisses a toast when its message is tapped, without running its action', async () => {
  const record = buildRecord({ title: 'Embers' });
  const { getSnapshot } = await renderApp({ url: `/record/${record.id}`, records: [record] });
  await press('Favourite', 'switch');

  await fireEvent.press(screen.getByText('“Embers” is a favourite'));

  expect(screen.queryByText('“Embers” is a favourite')).toBeNull();
  expect(getSnapshot().records).toMatchObject([{ favorite: true }]);
});
