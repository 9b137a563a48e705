import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type Element = { $: Record<string, string> };

const APP = join(__dirname, '../..');

function expo(command: string, { tool = 'cli', cwd = APP, settings = {} } = {}): string {
  const unset = { PATROL_SERVER_URL: '', PATROL_APP_ID: '', GOOGLE_MAPS_API_KEY: '' };
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${tool}`), ...command.split(' ')],
    {
      cwd,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...unset, ...settings },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** The app delegate as `expo prebuild` writes it, in a copy of the app's configuration. */
function generatedAppDelegate(): string {
  const cwd = mkdtempSync(join(tmpdir(), 'patrol-prebuild-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
      cpSync(join(APP, name), join(cwd, name), { recursive: true });
    }
    symlinkSync(join(APP, '../node_modules'), join(cwd, 'node_modules'));
    expo('prebuild --no-install --platform ios', { cwd });
    return readFileSync(join(cwd, 'ios/Patrol/AppDelegate.swift'), 'utf8');
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

function introspect(settings: Record<string, string> = {}) {
  const config = JSON.parse(expo('config --type introspect --json', { settings }));
  const { ios, android } = config._internal.modResults;
  const [application] = android.manifest.manifest.application;
  const permissions = (removed: boolean) =>
    (android.manifest.manifest['uses-permission'] as Element[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  const mapKey = (application['meta-data'] as Element[]).find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return {
    config,
    plist: ios.infoPlist,
    entitlements: ios.entitlements,
    application: application.$,
    entries: (['meta-data', 'service', 'receiver'] as const).flatMap((tag) =>
      ((application[tag] ?? []) as Element[]).map(({ $ }) => $),
    ),
    asked: permissions(false),
    blocked: permissions(true),
    mapKey: mapKey?.$['android:value'],
  };
}

describe('with no settings', () => {
  let built: ReturnType<typeof introspect>;
  beforeAll(() => void (built = introspect()));

  test('iOS may track in the background and explains each permission in our words', () => {
    expect(built.plist.UIBackgroundModes).toContain('location');
    expect(built.plist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('locked');
    expect(built.plist.NSLocationWhenInUseUsageDescription).toContain('checkpoints');
    expect(built.plist.NSCameraUsageDescription).toContain('photos');
  });

  test('Android may track in the background, resume after a reboot and notify', () => {
    expect(built.asked).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'RECEIVE_BOOT_COMPLETED',
        'POST_NOTIFICATIONS',
        'CAMERA',
      ]),
    );
  });

  test('iOS may play the alarm while locked; there is no microphone and no media service', () => {
    expect(built.plist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(built.plist.UIBackgroundModes).toContain('audio');
    expect(built.blocked).toContain('RECORD_AUDIO');
    expect(
      built.asked.filter((name) => /RECORD_AUDIO|MICROPHONE|MEDIA_PLAYBACK/.test(name)),
    ).toEqual([]);
  });

  test('alarms are time-sensitive; there is no remote push and no file lock', () => {
    expect(built.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(built.plist.UIBackgroundModes).not.toContain('remote-notification');
  });

  test('Android makes no backup, and neither platform allows plain HTTP to the internet', () => {
    expect(built.application['android:allowBackup']).toBe('false');
    expect(built.application['android:usesCleartextTraffic']).toBeUndefined();
    expect(built.plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('iOS has the scene lifecycle, without which the current SDK crashes at launch', () => {
    expect(built.plist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test("the scanner's reports to Google and its download are taken out of the manifest", () => {
    const removed = built.entries.filter((entry) => entry['tools:node'] === 'remove');
    expect(removed.map((entry) => entry['android:name']!.split('.').at(-1)).sort()).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'DEPENDENCIES',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test("our loader replaces the very entry that Expo's manifest names, and our module is linked", () => {
    const ours = built.entries.find((entry) =>
      entry['android:value']?.endsWith('.LastingAppLoader'),
    )!;
    expect(ours['tools:replace']).toBe('android:value');
    const theirs = join(
      APP,
      '../node_modules/expo-modules-core/android/src/main/AndroidManifest.xml',
    );
    expect(readFileSync(theirs, 'utf8')).toContain(`android:name="${ours['android:name']}"`);

    const linked = expo('resolve --platform android --json', { tool: 'autolinking' });
    expect(linked).toContain('expo.modules.patrolsystem.PatrolSystemModule');
    expect(linked).toContain('expo.modules.patrolsystem.PatrolSystemPackage');
  });

  test('no map key and no server address ship', () => {
    expect(built.mapKey).toBeUndefined();
    expect(built.config.extra).toEqual({ hasGoogleMapsKey: false });
  });
});

test('every iOS launch runs the entry file with no scene, and keeps the data out of iCloud', () => {
  const swift = generatedAppDelegate();
  expect(swift).toContain('ExpoReactNativeFactoryProvider');
  expect(swift).not.toContain('startReactNative');
  const launch = /reactNativeFactory = factory([^]*?)return super\.application/.exec(swift)![1];
  expect(launch).toContain('factory.rootViewFactory.initializeReactHost(');
  expect(launch).toContain('isExcludedFromBackup = true');
});

test("a company's settings reach the build, and the map key goes to Android only", () => {
  const { config, mapKey, plist } = introspect({
    GOOGLE_MAPS_API_KEY: 'company-key',
    PATROL_APP_ID: 'org.example.guards',
    PATROL_SERVER_URL: ' https://patrol.example.com/ ',
  });
  expect(mapKey).toBe('company-key');
  expect(plist).not.toHaveProperty('GMSApiKey');
  expect(config.extra).toEqual({ hasGoogleMapsKey: true, serverUrl: 'https://patrol.example.com' });
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
    'org.example.guards',
    'org.example.guards',
  ]);
});

test('a server address that is no address stops the build and names the setting', () => {
  expect(() => introspect({ PATROL_SERVER_URL: 'patrol.example.com' })).toThrow(
    'PATROL_SERVER_URL must be',
  );
});
