import type { BatchedTask } from '@/domain/batchedTask';

import { yieldToEventLoop } from './yieldToEventLoop';

/** A timer waits for the next frame on a phone, so pausing after every batch would be slow. */
const TIME_SLICE_MS = 30;

export class TaskAbortedError extends Error {
  constructor() {
    super('task aborted by its signal');
    this.name = 'TaskAbortedError';
  }
}

/** Runs `task` with pauses in which the screen renders. Rejects once `signal` is aborted. */
export async function runBatchedTask<Result>(
  task: BatchedTask<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStart = performance.now();
  for (;;) {
    if (signal?.aborted) throw new TaskAbortedError();
    const step = task.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
  }
}
