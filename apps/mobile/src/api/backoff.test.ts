import { getBackoffDelayMs } from './backoff';

it.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 1, 8000],
  [2000, 0, 15_000],
  [2000, 1, 30_000],
])('delays retryIndex=%i with random=%i by %i ms', (retryIndex, random, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(random);

  expect(getBackoffDelayMs(retryIndex)).toBe(expectedDelayMs);
});
