import { calculateMapRegion } from './calculateMapRegion';

const focus = { lat: 30.25, lng: -97.75 };

test('centres the region between the focus and a nearby position', () => {
  expect(calculateMapRegion(focus, [{ lat: 30.5, lng: -97.75 }])).toMatchObject({ latitude: 30.375 });
});

test('ignores a position in another city', () => {
  expect(calculateMapRegion(focus, [{ lat: 40.7, lng: -74 }])).toEqual(calculateMapRegion(focus, []));
});
