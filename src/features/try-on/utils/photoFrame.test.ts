import { containPhoto, frameNails } from './photoFrame';

const widePhoto = { width: 1600, height: 800 };
const viewport = { width: 400, height: 400 };

function buildBox(centerXPx) {
  return { centerXPx, centerYPx: 400, widthPx: 40, lengthPx: 50, angleDeg: 0 };
}

test('containPhoto centres the whole photo', () => {
  expect(containPhoto(widePhoto, viewport)).toEqual({ left: 0, top: 100, width: 400, height: 200 });
});

test('frameNails covers the viewport when there are no boxes', () => {
  expect(frameNails(widePhoto, viewport, [])).toEqual({ left: -200, top: 0, width: 800, height: 400 });
});

test('frameNails crops the side of the photo that has no nails', () => {
  expect(frameNails(widePhoto, viewport, [buildBox(1500)])).toMatchObject({ left: -400, width: 800 });
});

test('frameNails shrinks the photo until every nail is visible', () => {
  expect(frameNails(widePhoto, viewport, [buildBox(50), buildBox(1550)])).toMatchObject({
    left: 0,
    width: 400,
  });
});
