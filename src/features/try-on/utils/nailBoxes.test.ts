import { constrainBox, resizeBox, rotateBox } from './nailBoxes';

const box = { centerXPx: 100, centerYPx: 100, widthPx: 40, lengthPx: 60, angleDeg: 0 };
const photo = { width: 960, height: 1280 };

test('constrainBox moves a centre outside the photo to its edge', () => {
  expect(constrainBox({ ...box, centerXPx: -20, centerYPx: 2000 }, photo)).toMatchObject({
    centerXPx: 0,
    centerYPx: 1279,
  });
});

test('constrainBox keeps a box from collapsing', () => {
  expect(constrainBox({ ...box, widthPx: -10 }, photo).widthPx).toBe(6);
});

test('constrainBox wraps an angle beyond a full turn', () => {
  expect(constrainBox({ ...box, angleDeg: 365 }, photo).angleDeg).toBe(5);
});

test('resizeBox lengthens a box that points right when its handle moves left', () => {
  expect(resizeBox({ ...box, angleDeg: 90 }, { x: -10, y: 0 })).toMatchObject({
    widthPx: expect.closeTo(40),
    lengthPx: expect.closeTo(80),
  });
});

test('rotateBox points the tip at the dragged handle', () => {
  expect(rotateBox(box, { x: 50, y: 50 }, 50).angleDeg).toBeCloseTo(90);
});
