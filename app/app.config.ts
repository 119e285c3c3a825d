import type { ConfigContext } from 'expo/config';

/** Adds the settings that come from environment variables to the static `config` of app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https address of your server.');
  }
  return {
    ...config,
    // Android issues no push token without the Firebase project's google-services.json.
    android: { googleServicesFile: process.env.GOOGLE_SERVICES_JSON, ...config.android },
  };
}
