import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from './resizePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///resized.jpg' }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn().mockResolvedValue(image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer side of a %d x %d photo', async (width, height, expectedSize) => {
  const { context } = mockPhoto(width, height);

  await resizePhoto('file:///photo.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockPhoto(960, 1280);

  await resizePhoto('file:///photo.png');

  expect(context.resize).not.toHaveBeenCalled();
});

test('converts the photo to JPEG', async () => {
  const { image } = mockPhoto(960, 1280);

  await resizePhoto('file:///photo.heic');

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
