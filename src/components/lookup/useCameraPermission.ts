import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { CameraPermission } from '@/services/lookup/LookupServices';
import { useStores } from '@/stores/hooks';

interface CameraPermissionState {
  /** Null until the system has answered. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

export function useCameraPermission(): CameraPermissionState {
  const { services, time } = useStores();
  const { cameraAccess } = services;
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  // The user may be returning from the system's settings.
  const foregroundCount = useStore(time, (state) => state.foregroundCount);

  useEffect(() => {
    void cameraAccess.getPermission().then(setPermission);
  }, [cameraAccess, foregroundCount]);

  return {
    permission,
    requestPermission: () => void cameraAccess.requestPermission().then(setPermission),
  };
}
