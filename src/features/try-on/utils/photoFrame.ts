import { clamp } from 'react-native-reanimated';

import type { Media, NailBox } from '@/services/api/schema';

export interface Size {
  width: number;
  height: number;
}

/** The position and size of a photo in its viewport. */
export interface PhotoFrame extends Size {
  left: number;
  top: number;
}

/** A range on one axis of a photo, in photo pixels. */
interface Span {
  center: number;
  length: number;
}

/** The longest design ends this many box lengths from the centre of its box. */
const MAX_NAIL_REACH = 1.9;

/** The expected position of the nails before detection, as fractions of the photo's size. */
const typicalNailPosition = { centerXPx: 0.5, centerYPx: 0.33 };

export function getPhotoSize({ widthPx = 1, heightPx = 1 }: Media): Size {
  return { width: widthPx, height: heightPx };
}

/** Centres the whole of `photo` in `viewport`. */
export function containPhoto(photo: Size, viewport: Size): PhotoFrame {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return { width, height, left: (viewport.width - width) / 2, top: (viewport.height - height) / 2 };
}

/** Covers as much of `viewport` with `photo` as is possible without cropping any of `nailBoxes`. */
export function frameNails(photo: Size, viewport: Size, nailBoxes: NailBox[]): PhotoFrame {
  const horizontal = measureNailSpan(nailBoxes, 'centerXPx', photo.width);
  const vertical = measureNailSpan(nailBoxes, 'centerYPx', photo.height);
  const coverScale = Math.max(viewport.width / photo.width, viewport.height / photo.height);
  const scale = Math.min(coverScale, viewport.width / horizontal.length, viewport.height / vertical.length);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return {
    width,
    height,
    left: calculateOffset(width, viewport.width, horizontal.center * scale),
    top: calculateOffset(height, viewport.height, vertical.center * scale),
  };
}

function measureNailSpan(nailBoxes: NailBox[], axis: 'centerXPx' | 'centerYPx', photoLength: number): Span {
  if (nailBoxes.length === 0) return { center: photoLength * typicalNailPosition[axis], length: 1 };
  const start = Math.max(0, Math.min(...nailBoxes.map((box) => box[axis] - MAX_NAIL_REACH * box.lengthPx)));
  const end = Math.min(
    photoLength,
    Math.max(...nailBoxes.map((box) => box[axis] + MAX_NAIL_REACH * box.lengthPx)),
  );
  return { center: (start + end) / 2, length: end - start };
}

function calculateOffset(photoLength: number, viewportLength: number, focusPosition: number): number {
  const spareLength = viewportLength - photoLength;
  return spareLength >= 0 ? spareLength / 2 : clamp(viewportLength / 2 - focusPosition, spareLength, 0);
}
