import type { Services } from '@/services/Services';
import { startApplication, type Application } from '@/stores/application';

import { createTestConnection, type StoredRows } from './collection';
import { createTestServices, type TestServices } from './services/createTestServices';

export interface TestApplicationOptions extends StoredRows {
  /** Replaces default fakes. Pass the `services` of an earlier start to simulate a restart. */
  services?: Partial<Services>;
  seed?: number;
}

const runningApplications: Application[] = [];

afterEach(() => {
  runningApplications.splice(0).forEach((application) => application.stop());
});

/** Starts the application without screens, whether or not its database opens. */
export async function launchTestApplication(options: TestApplicationOptions = {}) {
  const connection = await createTestConnection(options);
  const services = {
    ...createTestServices(connection, options.seed),
    ...options.services,
  } as TestServices;
  const application = startApplication(services);
  runningApplications.push(application);
  await application.started;
  return { application, services, connection };
}

/** Starts the application without screens and returns its stores. It stops after the test. */
export async function startTestApplication(options: TestApplicationOptions = {}) {
  const launched = await launchTestApplication(options);
  const state = launched.application.store.getState();
  if (state.status !== 'ready')
    throw state.status === 'failed' ? state.error : new Error(state.status);
  const { stores } = state;
  return { ...launched, stores, getSnapshot: () => stores.collection.store.getState() };
}
