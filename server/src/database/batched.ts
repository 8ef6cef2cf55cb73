import DataLoader from 'dataloader';

const LARGEST_BATCH = 200;

/**
 * Lets the requests that arrive in one turn of the event loop share a statement. None waits for
 * another to come. `runAll` gives one result for each input, in order.
 */
export function batched<Input, Result>(runAll: (inputs: readonly Input[]) => Promise<Result[]>) {
  const loader = new DataLoader(runAll, {
    cache: false,
    maxBatchSize: LARGEST_BATCH,
    batchScheduleFn: setImmediate,
  });
  return (input: Input) => loader.load(input);
}
