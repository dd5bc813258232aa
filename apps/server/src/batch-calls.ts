import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;
/** A slow batch delays the next one by at most this long. */
const MAX_BATCH_DELAY_MS = 10;

type BatchFunction<Context, Input, Output> = (context: Context, inputs: readonly Input[]) => Promise<Output[]>;

/**
 * Returns a function whose concurrent calls share one call of `runBatch`, which returns an output for each input.
 * Calls collect while the previous batch runs, so batches grow with the load and a single call is not delayed.
 * Only inputs with the same `getPartitionKey` share a batch. The number of distinct keys must be bounded.
 */
export function batchCalls<Context extends object, Input, Output>(
  runBatch: BatchFunction<Context, Input, Output>,
  getPartitionKey: (input: Input) => string = () => '',
): (context: Context, input: Input) => Promise<Output> {
  const loadersByContext = new WeakMap<Context, Map<string, DataLoader<Input, Output>>>();
  return (context, input) => {
    const partitionKey = getPartitionKey(input);
    const loadersByKey = loadersByContext.get(context) ?? new Map<string, DataLoader<Input, Output>>();
    const loader = loadersByKey.get(partitionKey) ?? createLoader(context, runBatch);
    loadersByContext.set(context, loadersByKey.set(partitionKey, loader));
    return loader.load(input);
  };
}

function createLoader<Context, Input, Output>(
  context: Context,
  runBatch: BatchFunction<Context, Input, Output>,
): DataLoader<Input, Output> {
  let lastBatchEnd: Promise<unknown> = Promise.resolve();

  function startBatch(inputs: readonly Input[]): Promise<Output[]> {
    const outputs = runBatch(context, inputs);
    lastBatchEnd = Promise.race([Promise.allSettled([outputs]), setTimeout(MAX_BATCH_DELAY_MS)]);
    return outputs;
  }

  async function scheduleBatch(dispatchBatch: () => void): Promise<void> {
    await lastBatchEnd;
    // The other requests of this event loop iteration join the batch.
    await setImmediate();
    dispatchBatch();
  }

  return new DataLoader(startBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => void scheduleBatch(dispatchBatch),
  });
}
