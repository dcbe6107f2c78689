import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '@test/builders';
import { advanceTime, press, renderApp } from '@test/renderApp';
import { EMAIL, OTHER_EMAIL } from '@test/sync/signedInApplication';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakeSyncServer/fakeSignIn';

const MINUTE_MS = 60 * 1000;

async function enterEmail(email = EMAIL) {
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await press('Send code');
}

async function enterCode(code = FAKE_SIGN_IN_CODE) {
  await fireEvent.changeText(screen.getByLabelText('Code'), code);
  await advanceTime();
}

async function openSignIn() {
  const app = await renderApp({ url: '/settings', records: [buildRecord()] });
  await press(/Sign in to sync/);
  return app;
}

it('signs in with a pasted code and returns to Settings', async () => {
  const { getPathname } = await openSignIn();
  await enterEmail(` ${EMAIL.toUpperCase()} `);
  await enterCode('1234 5678');
  expect(getPathname()).toBe('/settings');
  expect(screen.getByRole('button', { name: `Account, ${EMAIL}` })).toBeOnTheScreen();
});

it('shows the error beside an invalid address and keeps the text', async () => {
  await openSignIn();
  await enterEmail('collector');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('collector');
});

it('says when the device is offline', async () => {
  const { services } = await openSignIn();
  services.network.setOnline(false);
  await enterEmail();
  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});

it('keeps the code for another try when the server is down', async () => {
  const { services, stores } = await openSignIn();
  await enterEmail();
  services.syncServer.behavior.fault = 'unreachable';
  await enterCode();
  expect(screen.getByRole('alert')).toHaveTextContent(/The server isn’t answering/);

  services.syncServer.behavior.fault = null;
  await press('Sign in');
  expect(stores.account.getState().status).toBe('signedIn');
});

it('reports a wrong code, and too many attempts on the fifth', async () => {
  await openSignIn();
  await enterEmail();
  for (const digit of '1234') await enterCode(digit.repeat(8));
  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
  await enterCode('55555555');
  expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Send a new code.');
});

it('reports a code that has expired', async () => {
  const { services } = await openSignIn();
  await enterEmail();
  services.clock.advance(10 * MINUTE_MS);
  await enterCode('00000000');
  expect(screen.getByRole('alert')).toHaveTextContent(/That code has expired/);
});

it('offers a new code after a countdown', async () => {
  const { services } = await openSignIn();
  await enterEmail();
  services.clock.advance(10_000);
  await advanceTime(1000);
  expect(screen.getByText('Send a new code in 0:20')).toBeOnTheScreen();

  services.clock.advance(20_000);
  await advanceTime(1000);
  await press('Send a new code');
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
});

it('says how long to wait after too many codes', async () => {
  const { stores } = await openSignIn();
  for (let count = 0; count < 5; count += 1) await stores.account.getState().requestCode(EMAIL);
  await enterEmail();
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 60 minutes/);
});

it("asks before replacing another account's collection", async () => {
  const { getSnapshot } = await openSignIn();
  await enterEmail();
  await enterCode();
  await press(/^Account/);
  await press('Sign in as someone else');
  await enterEmail(OTHER_EMAIL);
  await enterCode();
  expect(getSnapshot().records).toHaveLength(1);

  await press(/^Replace it/);
  expect(getSnapshot().records).toEqual([]);
  expect(screen.getByText(OTHER_EMAIL)).toBeOnTheScreen();
});
