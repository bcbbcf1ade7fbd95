import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionState } from '../../../types/services';
import { useAppServices } from '../../hooks/useAppRuntime';

const UNAVAILABLE: PermissionState = { status: 'denied', canAskAgain: false };

interface CameraPermission {
  /** Null until the state is known and the first system dialog has been answered. */
  permission: PermissionState | null;
  requestPermission(): void;
}

/** Asks for the permission on first use, and reads it again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useAppServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    camera
      .getPermission()
      .then((state) => (state.status === 'undetermined' ? camera.requestPermission() : state))
      .then(setPermission, () => setPermission(UNAVAILABLE));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        camera.getPermission().then(setPermission, () => setPermission(UNAVAILABLE));
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    permission,
    requestPermission: () => camera.requestPermission().then(setPermission, () => setPermission(UNAVAILABLE)),
  };
}
