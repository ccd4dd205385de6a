import { createCoverRegion } from './covers';

const PHOTO_SIZE = { width: 400, height: 200 };

it('centres a square cover on the point', () => {
  const region = createCoverRegion({ x: 200, y: 100 }, PHOTO_SIZE, 0.5);

  expect(region).toEqual({ x: 0.375, y: 0.25, width: 0.25, height: 0.5 });
});

it('keeps a cover at a corner inside the photo', () => {
  const region = createCoverRegion({ x: 400, y: 0 }, PHOTO_SIZE, 0.5);

  expect(region).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
});
