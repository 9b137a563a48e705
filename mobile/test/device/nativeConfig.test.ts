import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

type Element = { $: Record<string, string> };

function introspect(settings: Record<string, string> = {}) {
  const unset = { PATROL_SERVER_URL: '', PATROL_APP_ID: '', GOOGLE_MAPS_API_KEY: '' };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...unset, ...settings },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const config = JSON.parse(output);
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

  test('there is no microphone and no background audio', () => {
    expect(built.plist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(built.plist.UIBackgroundModes).not.toContain('audio');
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

  test('no map key and no server address ship', () => {
    expect(built.mapKey).toBeUndefined();
    expect(built.config.extra).toEqual({ hasGoogleMapsKey: false });
  });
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
