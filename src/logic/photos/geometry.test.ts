import { convertRegionToPixels, fitSize } from './geometry';

describe('fitSize', () => {
  it('keeps the aspect ratio', () => {
    const size = fitSize({ width: 300, height: 400 }, { width: 200, height: 200 });

    expect(size).toEqual({ width: 150, height: 200 });
  });
});

describe('convertRegionToPixels', () => {
  it('stays inside the image when the origin and the extent both round up', () => {
    const region = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };

    const pixels = convertRegionToPixels(region, { width: 101, height: 101 });

    expect(pixels).toEqual({ x: 51, y: 51, width: 50, height: 50 });
  });
});
