import { screen } from '@testing-library/react-native';
import { launchTestApplication } from '@test/application';
import { buildRecord } from '@test/builders';
import { createTestConnection } from '@test/collection';
import { press, renderApp, renderRoutes } from '@test/renderApp';

import { recordsTable } from '@/database/records';

import { PreviewTabNavigator } from '../../../dev/browser/PreviewTabNavigator';

async function renderWithDatabase(openDatabase) {
  const services = { openDatabase, TabNavigator: PreviewTabNavigator };
  const { application } = await launchTestApplication({ services });
  await renderRoutes(application);
}

async function createNewerDatabase() {
  const connection = await createTestConnection({ records: [buildRecord()] });
  await connection.execAsync('PRAGMA user_version = 99');
  return connection;
}

it('opens the collection on a retry after the database failed to open', async () => {
  const connection = await createTestConnection({ records: [buildRecord()] });
  await renderWithDatabase(
    jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(connection),
  );

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Ready to draw' })).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  await renderWithDatabase(createNewerDatabase);

  expect(screen.getByText(/update the app/)).toBeOnTheScreen();
});

it('keeps the rows of a database that it cannot migrate', async () => {
  const connection = await createNewerDatabase();

  await renderWithDatabase(async () => connection);

  expect(await recordsTable.selectRows(connection)).toHaveLength(1);
});

it('leads from an unknown link to Draw', async () => {
  const { getPathname } = await renderApp({ url: '/nowhere' });

  await press('Go to Draw');

  expect(getPathname()).toBe('/');
});
