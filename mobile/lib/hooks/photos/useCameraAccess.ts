import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/lib/services/device/appState';
import { readCameraAccess, requestCameraAccess } from '@/lib/services/device/camera';

export function useCameraAccess(): { denied: boolean; request: () => Promise<boolean> } {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    // Some browsers cannot say in advance; the request then tells.
    const look = (): void =>
      void readCameraAccess().then(
        (access) => setDenied(access === 'denied'),
        () => setDenied(false),
      );
    look();
    return onForegroundChange((active) => active && look());
  }, []);
  return {
    denied,
    async request() {
      const granted = (await requestCameraAccess()) === 'granted';
      setDenied(!granted);
      return granted;
    },
  };
}
