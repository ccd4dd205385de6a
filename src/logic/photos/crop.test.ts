import { MIN_CROP_EXTENT, moveCorner, moveRegion, resizeRegion } from './crop';
import { FULL_REGION } from './geometry';

const CENTERED_REGION = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

describe('moveRegion', () => {
  it('stops at the edges of the image', () => {
    expect(moveRegion(CENTERED_REGION, 2, -2)).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.5 });
  });
});

describe('moveCorner', () => {
  it('keeps the opposite corner fixed', () => {
    const region = moveCorner(FULL_REGION, 'topRight', -0.25, 0.5);

    expect(region).toEqual({ x: 0, y: 0.5, width: 0.75, height: 0.5 });
  });

  it('stops at MIN_CROP_EXTENT', () => {
    expect(moveCorner(FULL_REGION, 'bottomRight', -2, -2).width).toBe(MIN_CROP_EXTENT);
  });
});

describe('resizeRegion', () => {
  it('shrinks around the centre', () => {
    expect(resizeRegion(FULL_REGION, -0.5)).toEqual(CENTERED_REGION);
  });

  it('grows to FULL_REGION at most', () => {
    expect(resizeRegion({ ...CENTERED_REGION, x: 0.5 }, 2)).toEqual(FULL_REGION);
  });
});
