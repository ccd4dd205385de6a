import { INITIAL_ZOOM, MAX_SCALE, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };

describe('scaleZoom', () => {
  it('keeps the content at the focal point stationary', () => {
    const zoom = scaleZoom(INITIAL_ZOOM, VIEWPORT, { scaleChange: 2, focalX: 100, focalY: 500 });

    expect(zoom).toEqual({ scale: 2, offsetX: 100, offsetY: -200 });
  });

  it('stops at MAX_SCALE', () => {
    const zoom = scaleZoom(INITIAL_ZOOM, VIEWPORT, { scaleChange: 50, focalX: 200, focalY: 300 });

    expect(zoom.scale).toBe(MAX_SCALE);
  });
});

describe('panZoom', () => {
  it('stops at the edges of the content', () => {
    const zoom = panZoom({ ...INITIAL_ZOOM, scale: 2 }, VIEWPORT, 1000, -1000);

    expect(zoom).toEqual({ scale: 2, offsetX: 200, offsetY: -300 });
  });
});
