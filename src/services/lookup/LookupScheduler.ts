import { Mutex } from 'async-mutex';

type Task<Result> = (signal: AbortSignal) => Promise<Result>;

/** Gives the providers' rate limits to the user first. */
export interface LookupScheduler {
  runInForeground<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Runs one task at a time. A foreground task aborts it, and it starts again afterwards. */
  runInBackground<Result>(task: Task<Result>, signal: AbortSignal): Promise<Result>;
}

export function createLookupScheduler(): LookupScheduler {
  const foregroundTasks = new Set<Promise<unknown>>();
  const backgroundMutex = new Mutex();
  let backgroundController: AbortController | null = null;

  async function runUntilUninterrupted<Result>(
    task: Task<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    for (;;) {
      while (foregroundTasks.size > 0) await Promise.allSettled(foregroundTasks);
      const controller = new AbortController();
      backgroundController = controller;
      try {
        return await task(AbortSignal.any([signal, controller.signal]));
      } catch (error) {
        if (signal.aborted || !controller.signal.aborted) throw error;
      } finally {
        // Releases the listener that `AbortSignal.any` keeps on the long-lived `signal`.
        controller.abort();
      }
    }
  }

  return {
    async runInForeground(task) {
      backgroundController?.abort();
      const running = task();
      foregroundTasks.add(running);
      try {
        return await running;
      } finally {
        foregroundTasks.delete(running);
      }
    },
    runInBackground: (task, signal) =>
      backgroundMutex.runExclusive(() => runUntilUninterrupted(task, signal)),
  };
}
