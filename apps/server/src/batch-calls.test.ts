import { describe, expect, it, vi } from 'vitest';
import { batchCalls } from './batch-calls';

function createDoubler() {
  const runBatch = vi.fn(async (_context, numbers) => numbers.map((number) => number * 2));
  return { runBatch, doubleNumber: batchCalls(runBatch), context: {} };
}

describe('batchCalls', () => {
  it('gives each call its own output', async () => {
    const { doubleNumber, context } = createDoubler();

    expect(await Promise.all([doubleNumber(context, 1), doubleNumber(context, 2)])).toEqual([2, 4]);
  });

  it('runs concurrent calls as one batch', async () => {
    const { runBatch, doubleNumber, context } = createDoubler();

    await Promise.all([doubleNumber(context, 1), doubleNumber(context, 2)]);

    expect(runBatch.mock.calls).toEqual([[context, [1, 2]]]);
  });

  it('separates the calls of different contexts', async () => {
    const { runBatch, doubleNumber } = createDoubler();

    await Promise.all([doubleNumber({}, 1), doubleNumber({}, 2)]);

    expect(runBatch).toHaveBeenCalledTimes(2);
  });

  it('separates the calls of different partitions', async () => {
    const { runBatch, context } = createDoubler();
    const doubleByParity = batchCalls(runBatch, (number) => String(number % 2));

    await Promise.all([1, 2, 3].map((number) => doubleByParity(context, number)));

    expect(runBatch.mock.calls.map(([, numbers]) => numbers)).toEqual([[1, 3], [2]]);
  });

  it('does not cache an output', async () => {
    const { runBatch, doubleNumber, context } = createDoubler();
    await doubleNumber(context, 1);

    await doubleNumber(context, 1);

    expect(runBatch).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Connection lost'))],
    ['never settles', () => new Promise(() => undefined)],
  ])('runs the next batch after one that %s', async (_title, runFirstBatch) => {
    const { runBatch, doubleNumber, context } = createDoubler();
    runBatch.mockImplementationOnce(runFirstBatch);
    void Promise.allSettled([doubleNumber(context, 1)]);
    await expect.poll(() => runBatch).toHaveBeenCalled();

    expect(await doubleNumber(context, 2)).toBe(4);
  });
});
