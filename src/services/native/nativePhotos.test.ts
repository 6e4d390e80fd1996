import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotos } from './nativePhotos';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ uri })) }));
jest.mock('../resizePhoto', () => ({ resizePhoto: () => Promise.resolve('file:///resized.jpg') }));

test('takePhoto returns the URI of the photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///hand.jpg' }] });

  expect(await nativePhotos.takePhoto()).toBe('file:///hand.jpg');
});

test('takePhoto returns null when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.takePhoto()).toBeNull();
});

test('selectPhotos applies maxCount when the picker ignores it', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
  });

  expect(await nativePhotos.selectPhotos(2)).toEqual(['a', 'b']);
});

test('prepareUpload returns the resized file', async () => {
  expect(await nativePhotos.prepareUpload('file:///hand.heic')).toEqual({ uri: 'file:///resized.jpg' });
});
