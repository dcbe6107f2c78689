import { LookupError } from './LookupSource';

/** How long one source has for one question, retries included. */
export const SOURCE_TIMEOUT_MS = 10_000;

/** Resolves after `durationMs`, or rejects as soon as `signal` aborts. */
export function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
    function handleAbort(): void {
      clearTimeout(timer);
      reject(signal.reason);
    }
    signal.addEventListener('abort', handleAbort, { once: true });
  });
}

/** Rejects, and aborts `task`, after `SOURCE_TIMEOUT_MS` or when `signal` aborts. */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  signal.throwIfAborted();
  const completion = new AbortController();
  const taskSignal = AbortSignal.any([signal, completion.signal]);
  const timeout = waitForDelay(SOURCE_TIMEOUT_MS, taskSignal).then(() => {
    throw new LookupError('timeout', `no answer within ${SOURCE_TIMEOUT_MS} ms`);
  });
  try {
    return await Promise.race([timeout, task(taskSignal)]);
  } finally {
    completion.abort();
  }
}
