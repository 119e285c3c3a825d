import type { ConfigContext } from 'expo/config';

/** Stops a store build that would have no server to talk to. The configuration is in app.json. */
export default function checked({ config }: ConfigContext): ConfigContext['config'] {
  if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https address of your server.');
  }
  return config;
}
