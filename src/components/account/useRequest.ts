import { useRef, useState } from 'react';

import { useFeedback } from '@/stores/hooks';

export interface RequestState {
  isBusy: boolean;
  /** Why the last request failed, or null. */
  error: unknown;
  /** Runs `task` unless one is running, and never rejects. */
  runRequest: (task: () => Promise<void>) => void;
  clearError: () => void;
}

/** The busy and error state of a call that the user starts. */
export function useRequest(): RequestState {
  const { playHaptic } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // Autofill and the return key can both submit before the next render.
  const isRunningRef = useRef(false);

  function runRequest(task: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);
    void task()
      .catch((failure: unknown) => {
        playHaptic('error');
        setError(failure);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return { isBusy, error, runRequest, clearError: () => setError(null) };
}
