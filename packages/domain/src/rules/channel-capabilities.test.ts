import { expect, it } from 'vitest';
import { measureTextLength } from './channel-capabilities';

it.each([
  ['whatsapp', 5],
  ['instagram', 12],
])('measures text in the unit of %s', (channelType, expectedLength) => {
  expect(measureTextLength(channelType, 'شكرا👍')).toBe(expectedLength);
});
