import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushMessage, PushService } from '../push';

/** The server sends a message's category as its Android channel ID. */
const importanceByCategory = [
  ['bookings', Notifications.AndroidImportance.HIGH],
  ['rewards', Notifications.AndroidImportance.DEFAULT],
  ['offers', Notifications.AndroidImportance.DEFAULT],
] as const;

async function createAndroidChannels(): Promise<void> {
  for (const [category, importance] of importanceByCategory) {
    await Notifications.setNotificationChannelAsync(category, {
      name: t(`notifications.categories.${category}`),
      importance,
    });
  }
}

function toPushMessage({ request }: Notifications.Notification, isOpened: boolean): PushMessage {
  const { title, body, data } = request.content;
  // content.data holds an FCM message's data. The custom keys of a raw APNs payload are only in trigger.payload.
  const link = data?.link ?? (request.trigger as Notifications.PushNotificationTrigger | null)?.payload?.link;
  return { title: title ?? '', body: body ?? '', link: typeof link === 'string' ? link : '', isOpened };
}

/** It sets no notification handler, so the system shows no banner for a message that arrives with the app open. */
export const nativePush: PushService = {
  async register() {
    if (Platform.OS === 'android') await createAndroidChannels();
    const isGranted =
      (await Notifications.getPermissionsAsync()).granted ||
      (await Notifications.requestPermissionsAsync()).granted;
    return isGranted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
  },

  onMessage(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(toPushMessage(notification, true));
    }

    // The tap that launched the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener((notification) =>
        handler(toPushMessage(notification, false)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
