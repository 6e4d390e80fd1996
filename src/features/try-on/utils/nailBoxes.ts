import { clamp } from 'react-native-reanimated';

import type { NailBox } from '@/services/api/schema';

import type { Size } from './photoFrame';

/** A point or displacement in photo pixels. */
export interface Vector {
  x: number;
  y: number;
}

export type BoxTransform = (box: NailBox) => NailBox;

export const MAX_BOX_COUNT = 10;

const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SIDE_PX = 6;
const MAX_SIDE_PX = 600;
/** One step moves or resizes a box by this fraction of its size. */
const STEP_FRACTION = 0.1;
const STEP_DEG = 5;

/** The nails of a spread hand as in the pose guide, thumb first. x and y are fractions of the photo's size. */
const guidePose = [
  { x: 0.84, y: 0.51, angleDeg: 45 },
  { x: 0.65, y: 0.21, angleDeg: 10 },
  { x: 0.49, y: 0.15, angleDeg: 0 },
  { x: 0.32, y: 0.2, angleDeg: -10 },
  { x: 0.18, y: 0.33, angleDeg: -20 },
];

/** The single steps that the buttons and the screen reader actions apply. */
export const boxSteps = {
  moveUp: (box) => moveBox(box, { x: 0, y: -box.lengthPx * STEP_FRACTION }),
  moveDown: (box) => moveBox(box, { x: 0, y: box.lengthPx * STEP_FRACTION }),
  moveLeft: (box) => moveBox(box, { x: -box.lengthPx * STEP_FRACTION, y: 0 }),
  moveRight: (box) => moveBox(box, { x: box.lengthPx * STEP_FRACTION, y: 0 }),
  decreaseWidth: (box) => ({ ...box, widthPx: box.widthPx / (1 + STEP_FRACTION) }),
  increaseWidth: (box) => ({ ...box, widthPx: box.widthPx * (1 + STEP_FRACTION) }),
  decreaseLength: (box) => ({ ...box, lengthPx: box.lengthPx / (1 + STEP_FRACTION) }),
  increaseLength: (box) => ({ ...box, lengthPx: box.lengthPx * (1 + STEP_FRACTION) }),
  rotateLeft: (box) => ({ ...box, angleDeg: box.angleDeg - STEP_DEG }),
  rotateRight: (box) => ({ ...box, angleDeg: box.angleDeg + STEP_DEG }),
} satisfies Record<string, BoxTransform>;

export type BoxStepName = keyof typeof boxSteps;

/** Returns a box of typical size, by default upright in the middle of `photo`. */
export function createBox(photo: Size, { x, y, angleDeg } = { x: 0.5, y: 0.5, angleDeg: 0 }): NailBox {
  const widthPx = Math.min(photo.width, photo.height) * 0.06;
  const box = {
    centerXPx: x * photo.width,
    centerYPx: y * photo.height,
    widthPx,
    lengthPx: widthPx * 1.25,
    angleDeg,
  };
  return constrainBox(box, photo);
}

export function createGuideBoxes(photo: Size): NailBox[] {
  return guidePose.map((pose) => createBox(photo, pose));
}

/** Limits `box` to the values that the API accepts for `photo`. */
export function constrainBox(box: NailBox, photo: Size): NailBox {
  return {
    centerXPx: clamp(box.centerXPx, 0, photo.width - 1),
    centerYPx: clamp(box.centerYPx, 0, photo.height - 1),
    widthPx: clamp(box.widthPx, MIN_SIDE_PX, MAX_SIDE_PX),
    lengthPx: clamp(box.lengthPx, MIN_SIDE_PX, MAX_SIDE_PX),
    angleDeg: box.angleDeg % 360,
  };
}

/** Rotates `vector` clockwise by `angleDeg`. */
export function rotateVector({ x, y }: Vector, angleDeg: number): Vector {
  const [sine, cosine] = [Math.sin(angleDeg * RADIANS_PER_DEGREE), Math.cos(angleDeg * RADIANS_PER_DEGREE)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function moveBox(box: NailBox, drag: Vector): NailBox {
  return { ...box, centerXPx: box.centerXPx + drag.x, centerYPx: box.centerYPx + drag.y };
}

/** Resizes `box` about its centre, so that the right corner of its cuticle end follows `drag`. */
export function resizeBox(box: NailBox, drag: Vector): NailBox {
  const { x, y } = rotateVector(drag, -box.angleDeg);
  return { ...box, widthPx: box.widthPx + 2 * x, lengthPx: box.lengthPx + 2 * y };
}

/** Turns `box` so that the point `radiusPx` from its centre toward its tip follows `drag`. */
export function rotateBox(box: NailBox, drag: Vector, radiusPx: number): NailBox {
  const { x, y } = rotateVector({ x: 0, y: -radiusPx }, box.angleDeg);
  return { ...box, angleDeg: Math.atan2(x + drag.x, -(y + drag.y)) / RADIANS_PER_DEGREE };
}
