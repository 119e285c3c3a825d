import { Platform } from 'react-native';

/**
 * Returns `configuredUrl` without trailing slashes. The web build may omit it and then uses the
 * page's origin. A native build without it would report "offline" forever, so it throws.
 */
export function resolveServerUrl(configuredUrl = ''): string {
  if (configuredUrl === '' && Platform.OS !== 'web') {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built.');
  }
  return configuredUrl.replace(/\/+$/, '');
}
