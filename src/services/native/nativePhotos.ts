import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from '../photos';
import { resizePhoto } from '../resizePhoto';

export const nativePhotos: PhotoService = {
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
  async selectPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },
  async prepareUpload(uri) {
    // expo/fetch rejects React Native's { uri, name, type } form parts and accepts a File.
    return new File(await resizePhoto(uri));
  },
};
