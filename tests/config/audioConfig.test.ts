import { execFileSync } from 'node:child_process';

let infoPlist;
let manifest;

function listAndroidPermissions() {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

it('declares the audio background mode on iOS', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
});

it('declares a media playback service on Android', () => {
  const serviceTypes = manifest.application[0].service.map(
    ({ $ }) => $['android:foregroundServiceType'],
  );

  expect(serviceTypes).toContain('mediaPlayback');
});

it.each(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
  'requests the %s permission on Android',
  (permission) => {
    expect(listAndroidPermissions()).toContain(`android.permission.${permission}`);
  },
);

it('requests no microphone permission on iOS', () => {
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

it.each(['RECORD_AUDIO', 'FOREGROUND_SERVICE_MICROPHONE'])(
  'does not request the %s permission on Android',
  (permission) => {
    expect(listAndroidPermissions()).not.toContain(`android.permission.${permission}`);
  },
);
