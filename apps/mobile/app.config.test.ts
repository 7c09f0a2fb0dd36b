import { execa } from 'execa';
import { expect, test } from 'vitest';

const PRODUCTION_VARIABLES = {
  APP_VARIANT: 'production',
  APP_ID: 'com.example.fights',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  EXPO_PUBLIC_API_URL: 'https://fans.example.com',
};

async function introspectConfig(projectDirectory: string, variables: Record<string, string>) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables };
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: projectDirectory,
    preferLocal: true,
    env,
  });
  return JSON.parse(stdout);
}

const config = await introspectConfig('apps/mobile', PRODUCTION_VARIABLES);

test('iOS asks only for location in use, plays picture-in-picture and opens shared links', () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;

  expect(config.ios.bundleIdentifier).toBe('com.example.fights');
  // expo-dev-launcher's build phase removes its local network entry from a release build.
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['audio'],
    UISupportedInterfaceOrientations: expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
    ]),
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
  expect(entitlements).toEqual({
    'aps-environment': expect.any(String),
    'com.apple.developer.associated-domains': ['applinks:fans.example.com'],
  });
});

test('Android has minimal permissions, exact alarms, picture-in-picture and verified links', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  const [activity] = manifest.application[0].activity;

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(activity.$['android:supportsPictureInPicture']).toBe('true');
  expect(
    activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify'] === 'true').data,
  ).toContainEqual({
    $: {
      'android:scheme': 'https',
      'android:host': 'fans.example.com',
      'android:pathPrefix': '/articles',
    },
  });
});

test('a production build names each invalid variable', async () => {
  const variables = {
    ...PRODUCTION_VARIABLES,
    APP_ID: 'fights',
    EXPO_PUBLIC_API_URL: 'http://fans.example.com',
  };

  await expect(introspectConfig('apps/mobile', variables)).rejects.toThrow(
    /at APP_ID.*at EXPO_PUBLIC_API_URL/s,
  );
});

test('the dev app installs beside the store’s app', async () => {
  const { ios, android } = await introspectConfig('dev/app', { APP_ID: 'com.example.fights' });

  expect([ios.bundleIdentifier, android.package]).toEqual([
    'com.example.fights.sandbox',
    'com.example.fights.sandbox',
  ]);
});
