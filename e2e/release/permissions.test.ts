import { expect, test } from 'vitest';
import { expo } from './expo';

test('a store build asks only for the permissions that the app uses', async () => {
  const config = JSON.parse(await expo(['config', '--type', 'introspect', '--json']));

  const android = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(android.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
  const ios = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(ios).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test('GOOGLE_SERVICES_JSON sets the Firebase file of the Android build', async () => {
  const environment = { GOOGLE_SERVICES_JSON: './google-services.json' };

  const config = JSON.parse(await expo(['config', '--json'], environment));

  expect(config.android.googleServicesFile).toBe('./google-services.json');
});

test('a store build without a server address is stopped', async () => {
  await expect(expo(['config'], { EAS_BUILD: 'true', EXPO_PUBLIC_SERVER_URL: '' })).rejects.toThrow(
    'Set EXPO_PUBLIC_SERVER_URL',
  );
});
