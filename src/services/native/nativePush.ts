import * as Notifications from 'expo-notifications';

import type { PushService } from '../push';

export const nativePush: PushService = {
  async register() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
  },
  onMessage(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
      const { title, body, data } = notification.request.content;
      handler({ title: title ?? '', body: body ?? '', link: String(data?.link), isOpened: true });
    });
    return () => subscription.remove();
  },
};
