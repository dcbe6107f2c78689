import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

interface LeaveGuard {
  isAsking: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets the screen close without a question, from this call on. */
  disableGuard: () => void;
}

/** Holds back the header's button, Android's back button and the swipe while `hasChanges`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const [isDisabled, setIsDisabled] = useState(false);
  const [blocked, setBlocked] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasChanges && !isDisabled, ({ repeat }) => {
    setBlocked({ repeat });
  });

  return {
    isAsking: blocked !== null,
    confirmLeave() {
      setIsDisabled(true);
      setBlocked(null);
      blocked?.repeat();
    },
    cancelLeave: () => setBlocked(null),
    disableGuard() {
      setIsDisabled(true);
      disablePrevention();
    },
  };
}
