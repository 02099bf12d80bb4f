import { execFileSync } from 'node:child_process';
import path from 'node:path';

type Attributes = { $: Record<string, string | undefined> };
type NativeConfiguration = {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: {
      manifest: {
        'uses-permission': Attributes[];
        application: [Attributes & { activity: [Attributes] }];
      };
    };
  };
};

/** Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
/** expo-dev-client adds this key, and a build phase that removes it from a release build. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** Runs the config plugins of an Expo project without generating its native directories. */
function introspectProject(directory: string): NativeConfiguration {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.resolve(__dirname, '../..', directory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

function listRuntimePermissions({ ios, android }: NativeConfiguration) {
  return {
    ios: Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY)
      .sort(),
    android: android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => String($['android:name']).replace('android.permission.', ''))
      .filter((name) => !INSTALL_TIME_PERMISSIONS.includes(name)),
  };
}

describe('the phone app', () => {
  let configuration: NativeConfiguration;

  beforeAll(() => {
    configuration = introspectProject('.');
  });

  test('asks for the microphone, Save Image and no other runtime permission', () => {
    expect(listRuntimePermissions(configuration)).toEqual({
      ios: ['NSMicrophoneUsageDescription', 'NSPhotoLibraryAddUsageDescription'],
      android: ['RECORD_AUDIO'],
    });
  });

  test('has no iOS background mode', () => {
    expect(configuration.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('declares that it uses only exempt encryption', () => {
    expect(configuration.ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test("keeps iOS's keyboard and share sheet light in dark mode", () => {
    expect(configuration.ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('rotates on an iPad but not on an iPhone', () => {
    expect(configuration.ios.infoPlist).toMatchObject({
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      'UISupportedInterfaceOrientations~ipad': expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    });
  });

  test("leaves Android's orientation to the navigator", () => {
    const [activity] = configuration.android.manifest.manifest.application[0].activity;

    expect(activity.$['android:screenOrientation']).toBeUndefined();
  });
});

test('the TV app asks for no runtime permission', () => {
  expect(listRuntimePermissions(introspectProject('tv'))).toEqual({ ios: [], android: [] });
});
