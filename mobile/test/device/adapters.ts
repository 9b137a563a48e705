import { load } from '../support/phone';

interface Adapters {
  alerting: typeof import('@/lib/services/device/alerting');
  appState: typeof import('@/lib/services/device/appState');
  camera: typeof import('@/lib/services/device/camera');
  connectivity: typeof import('@/lib/services/device/connectivity');
  files: typeof import('@/lib/services/device/files');
  http: typeof import('@/lib/services/device/http');
  location: typeof import('@/lib/services/device/location');
  notifications: typeof import('@/lib/services/device/notifications');
  photoFiles: typeof import('@/lib/services/device/photoFiles');
  serverAddress: typeof import('@/lib/services/device/serverAddress');
  signals: typeof import('@/lib/services/device/signals');
  sqlite: typeof import('@/lib/services/device/sqlite');
  tokenVault: typeof import('@/lib/services/device/tokenVault');
  tracking: typeof import('@/lib/services/device/tracking');
}

/** The adapter as the app that is running now sees it. */
export function adapter<Name extends keyof Adapters>(name: Name): Adapters[Name] {
  return load(`@/lib/services/device/${name}`);
}
