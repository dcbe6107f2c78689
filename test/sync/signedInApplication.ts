import type { Stores } from '@/stores/loadStores';

import type { FakeRequest } from '../../dev/fakeSyncServer/fakeHttp';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakeSyncServer/fakeSignIn';
import { startTestApplication, type TestApplicationOptions } from '../application';

export const EMAIL = 'collector@example.com';
export const OTHER_EMAIL = 'other@example.com';

/** Needs Jest's fake timers. Resolves once the first sync has finished. */
export async function signIn({ account }: Stores, email = EMAIL) {
  await account.getState().requestCode(email);
  const conflict = await account.getState().signIn(email, FAKE_SIGN_IN_CODE);
  await jest.advanceTimersByTimeAsync(0);
  return conflict;
}

/** `requests` holds what the server received after the first sync. */
export async function startSignedInApplication(options: TestApplicationOptions = {}) {
  const application = await startTestApplication(options);
  await signIn(application.stores);
  const { behavior } = application.services.syncServer;
  const requests: FakeRequest[] = [];
  behavior.onRequest = (request) => void requests.push(request);
  return { ...application, behavior, requests };
}
