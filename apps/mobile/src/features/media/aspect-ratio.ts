import type { Media } from '@inbox/domain';

const DEFAULT_ASPECT_RATIO = 4 / 3;

export function getAspectRatio({ width, height }: Pick<Media, 'width' | 'height'>): number {
  return width && height ? width / height : DEFAULT_ASPECT_RATIO;
}
