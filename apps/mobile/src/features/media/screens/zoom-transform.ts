const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's center from the viewport's center. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Keeps the pixel under `focalPoint`, which is measured from the viewport's top left corner, in the same position. */
export function zoomAroundPoint(
  { scale, x, y }: ZoomTransform,
  scaleFactor: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const nextScale = Math.min(Math.max(scale * scaleFactor, 1), MAX_SCALE);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale: nextScale,
    x: focalX + ((x - focalX) * nextScale) / scale,
    y: focalY + ((y - focalY) * nextScale) / scale,
  };
}

/** Removes any gap between the image and the viewport's edges, and centers a side that is shorter than the viewport. */
export function clampToViewport({ scale, x, y }: ZoomTransform, aspectRatio: number, viewport: Size): ZoomTransform {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (imageWidth - viewport.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
