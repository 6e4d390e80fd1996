import * as Linking from 'expo-linking';

import type { LinkService } from '../links';

export const nativeLinks: LinkService = {
  onLink(handler) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) handler(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
