import * as Notifications from 'expo-notifications';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { Push } from './push-port';
import { takeTurns } from './turns';

type PushRegistration = Pick<Push, 'token' | 'onTokenChange' | 'unregisterDevice'>;

const registeredKey = 'registered';

/** Registers this device for the pushes of the Expo project `projectId`, and unregisters it. */
export function createPushRegistration(projectId: string): PushRegistration {
  // A separate database, because sign-out clears the main one before `unregisterDevice` runs.
  const registrationStorage = new SQLiteStorage('push-registration');
  const runSerially = takeTurns();
  let devicePushToken: Notifications.DevicePushToken | undefined;
  let cachedTokens: { deviceToken: unknown; expoToken: string } | undefined;

  async function fetchExpoToken(): Promise<string> {
    devicePushToken ??= await Notifications.getDevicePushTokenAsync();
    const deviceToken: unknown = devicePushToken.data;
    if (!cachedTokens || cachedTokens.deviceToken !== deviceToken) {
      const { data } = await Notifications.getExpoPushTokenAsync({ projectId, devicePushToken });
      await registrationStorage.setItem(registeredKey, 'true');
      cachedTokens = { deviceToken, expoToken: data };
    }
    return cachedTokens.expoToken;
  }

  async function unregisterDevice(): Promise<void> {
    if ((await registrationStorage.getItem(registeredKey)) === null) return;
    devicePushToken = undefined;
    cachedTokens = undefined;
    // Otherwise expo-notifications registers the device again at the next launch.
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
    await registrationStorage.removeItem(registeredKey);
  }

  return {
    token: () => runSerially(fetchExpoToken).catch(() => null),
    unregisterDevice: () => runSerially(unregisterDevice).catch(() => undefined),
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((nextToken) => {
        // `getDevicePushTokenAsync` also emits this event, so calling it again would loop.
        devicePushToken = nextToken;
        listener();
      });
      return () => {
        devicePushToken = undefined;
        subscription.remove();
      };
    },
  };
}
