import type { ExpoConfig } from 'expo/config';

function setting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

function readAppId(): string {
  const id = setting('PATROL_APP_ID') ?? 'com.example.patrol';
  // Android allows no hyphen and iOS no underscore.
  if (!/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i.test(id)) {
    throw new Error(
      `PATROL_APP_ID must be letters, digits and dots, such as com.example.patrol, not "${id}".`,
    );
  }
  return id;
}

function readServerUrl(): string | undefined {
  const address = setting('PATROL_SERVER_URL');
  if (address && !(/^https?:\/\//i.test(address) && URL.canParse(address))) {
    throw new Error(
      `PATROL_SERVER_URL must be an address such as https://patrol.example.com, not "${address}".`,
    );
  }
  return address?.replace(/\/+$/, '');
}

const appId = readAppId();
const googleMapsKey = setting('GOOGLE_MAPS_API_KEY');
const NOTIFICATION_ICON = './assets/notification-icon.png';
const ALWAYS_REASON =
  'Patrol records your position during a shift, also while the phone is locked, so that your supervisor can find you and alarms reach you. It stops when the shift ends.';

const config: ExpoConfig = {
  name: 'Patrol',
  slug: 'patrol',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      // Lets the alarm play while the phone is locked and muted.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#000000' },
    // The database holds access notes, and a restored copy would replay another phone's queue.
    allowBackup: false,
    permissions: [
      // The location task's jobs are persisted, which crashes without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
      // Without it Android may hold back a round's reminder by minutes.
      'android.permission.SCHEDULE_EXACT_ALARM',
      // Lists the app under "Do Not Disturb access", where the officer can let alarms through.
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutRemotePush',
    './plugins/withBackgroundLaunch',
    './plugins/withoutCloudBackup',
    './plugins/withLastingRuntime',
    './plugins/withoutScannerMetrics',
    // Built with the iOS 27 SDK, an app that lacks the scene lifecycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-dev-client',
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission:
          'Patrol uses your position to check you in at checkpoints and to show you on the map.',
        locationAlwaysAndWhenInUsePermission: ALWAYS_REASON,
        locationAlwaysPermission: ALWAYS_REASON,
        // The library links Apple's motion framework, so the key stays although nothing asks.
        motionUsagePermission: 'Patrol does not use motion data.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Patrol uses the camera for photos of checkpoints and in reports.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-audio',
      // Background playback would also add a media service to Android, which an alarm does not need.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: '#A32D2D',
        sounds: ['./assets/sounds/alarm.wav'],
        enableBackgroundRemoteNotifications: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { serverUrl: readServerUrl(), hasGoogleMapsKey: googleMapsKey !== undefined },
};

export default config;
