import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server runs beside Expo, so it is on the host that the page or the bundle came from. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  if (url || !port) return url ?? '';
  const reachedOn =
    Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  return `http://${new URL(`http://${reachedOn}`).hostname}:${port}`;
}
