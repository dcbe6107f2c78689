import type { SqlConnection } from '@/database/Database';

import { scenario } from '../scenario';

const SLOW_READ_DELAY_MS = 3000;

/** Wraps `openDatabase` so that the `database` scenario can delay or fail it. */
export async function openFaultyDatabase(
  openDatabase: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  function failIf(fault: string): void {
    if (scenario.getState().database === fault) throw new Error(`database scenario is ${fault}`);
  }

  async function prepareRead(): Promise<void> {
    failIf('failReads');
    if (scenario.getState().database !== 'slow') return;
    await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
  }

  failIf('failOpen');
  const connection = await openDatabase();
  return {
    execAsync: (source) => connection.execAsync(source),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    async runAsync(source, parameters) {
      failIf('failWrites');
      return connection.runAsync(source, parameters);
    },
    async getFirstAsync(source, parameters) {
      await prepareRead();
      return connection.getFirstAsync(source, parameters);
    },
    async getAllAsync(source, parameters) {
      await prepareRead();
      return connection.getAllAsync(source, parameters);
    },
  };
}
