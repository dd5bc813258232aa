import { clampToViewport, IDENTITY_TRANSFORM, zoomAroundPoint } from './zoom-transform';

const viewport = { width: 400, height: 800 };

it('keeps the focal point fixed while zooming', () => {
  expect(zoomAroundPoint(IDENTITY_TRANSFORM, 2, { x: 300, y: 400 }, viewport)).toEqual({ scale: 2, x: -100, y: 0 });
});

it.each([
  [0.5, 1],
  [20, 5],
])('limits a scale of %d to %d', (scaleFactor, expectedScale) => {
  expect(zoomAroundPoint(IDENTITY_TRANSFORM, scaleFactor, { x: 0, y: 0 }, viewport).scale).toBe(expectedScale);
});

it('stops a drag at the image’s edge', () => {
  expect(clampToViewport({ scale: 2, x: 900, y: 900 }, 4 / 3, viewport)).toEqual({ scale: 2, x: 200, y: 0 });
});
