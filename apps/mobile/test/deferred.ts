/** A promise that the test resolves, to control when a response or a transfer completes. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
