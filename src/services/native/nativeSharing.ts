import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export const nativeSharing: SharingService = {
  async shareImage(url, headers) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, 'tenfold-try-on.jpg'), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
