import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), {
    downloadFileAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/preview.jpg' }),
  }),
  Paths: { cache: 'file:///cache' },
}));

const imageUrl = 'https://api.example.com/media/1';
const headers = { Authorization: 'Bearer session-token' };

test('shareImage downloads the image with the given headers', async () => {
  await nativeSharing.shareImage(imageUrl, headers);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(imageUrl, expect.any(File), {
    headers,
    idempotent: true,
  });
});

test('shareImage shares the downloaded file instead of the URL', async () => {
  await nativeSharing.shareImage(imageUrl, headers);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/preview.jpg',
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  );
});

test('shareText opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText('Gift card');

  expect(share).toHaveBeenCalledWith({ message: 'Gift card' });
});
