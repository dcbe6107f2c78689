import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

it('shows the exact notice that Discogs requires', async () => {
  await renderApp({ url: '/about' });

  expect(
    screen.getByText(
      "This application uses Discogs' API but is not affiliated with, sponsored or endorsed by Discogs. 'Discogs' is a trademark of Zink Media, LLC.",
    ),
  ).toBeOnTheScreen();
});
