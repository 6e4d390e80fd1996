import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 1600;

/** Returns the URI of a JPEG copy of `uri` whose longer side is at most MAX_SIDE_PX. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_SIDE_PX) {
    context.resize(original.width > original.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return result.uri;
}
