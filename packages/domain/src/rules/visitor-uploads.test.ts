import { expect, it } from 'vitest';
import { getVisitorUploadKind } from './visitor-uploads';

it.each([
  ['image/png', 1000, 'image'],
  ['image/png', 6_000_000, 'document'],
  ['image/heic', 1000, 'document'],
  ['video/mp4', 6_000_000, 'video'],
  ['', 1000, 'document'],
])('sends "%s" of %i bytes as %s', (mime, sizeBytes, expectedKind) => {
  expect(getVisitorUploadKind(mime, sizeBytes)).toBe(expectedKind);
});
