import { pushChannelId, pushDataSchema } from '@grocery/core/wire/push';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { Push, PushPermission } from './push-port';
import { createPushRegistration } from './push-registration';
import { unsupportedPush } from './push-unsupported';

const easSchema = z.object({ projectId: z.string() });

/** A token needs an Expo project, and Expo Go on Android throws when asked for one. */
export function createPush(): Push {
  const projectId = easSchema.safeParse(Constants.expoConfig?.extra?.eas).data?.projectId;
  if (!projectId || (Platform.OS === 'android' && isRunningInExpoGo())) return unsupportedPush;

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    nameChannel: async (name) => {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(pushChannelId, { name, importance });
    },
    permission: async () => readPermission(await Notifications.getPermissionsAsync()),
    ask: async () => {
      const answer = readPermission(await Notifications.requestPermissionsAsync());
      return answer === 'granted' ? answer : 'denied';
    },
    openSettings: () => Linking.openSettings(),
    ...createPushRegistration(projectId),
    onArrive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    onOpen,
  };
}

/** Android 13 says "denied" before it has ever asked. */
function readPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'unasked' : 'denied';
}

const onOpen: Push['onOpen'] = (listener) => {
  let openedId: string | undefined;
  const open = (response: Notifications.NotificationResponse | null) => {
    const request = response?.notification.request;
    // The tap that started the app can come both ways.
    if (!request || request.identifier === openedId) return;
    openedId = request.identifier;
    Notifications.clearLastNotificationResponse();
    const { data } = pushDataSchema.safeParse(request.content.data);
    if (data) listener(data);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  open(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
