import DataLoader from 'dataloader';

/** Small enough that a burst of requests still spreads over several connections. */
const MAX_BATCH_SIZE = 8;

/**
 * Calls made in one turn of the event loop share one `runBatch`, because a round trip costs more than a lookup does.
 * If `runBatch` rejects, so do all of its calls, so an input must be validated first.
 */
export function createBatchedQuery<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
