import { once } from 'es-toolkit';
import pg from 'pg';

const MAX_BATCH_SIZE = 200;

/** A batch that waits for a lock or on a dead connection delays the next one this long at most. */
const STALL_TIMEOUT_MS = 250;

interface PendingCall<Input, Output> {
  input: Input;
  resolve: (output: Promise<Output>) => void;
}

/**
 * Lets concurrent calls share one statement. A call runs at once when none is running, and
 * otherwise in the next batch, so it sees everything committed before it was made. Each call
 * resolves to its batch's output. With `getKey`, no batch holds a key twice.
 */
export function createQueryBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output>,
  getKey?: (input: Input) => string,
): (input: Input) => Promise<Output> {
  const queue = new Set<PendingCall<Input, Output>>();
  let isRunning = false;

  function takeBatch(): PendingCall<Input, Output>[] {
    const callsByKey = new Map<unknown, PendingCall<Input, Output>>();
    for (const call of queue) {
      const key = getKey?.(call.input) ?? call;
      if (callsByKey.has(key)) continue;
      callsByKey.set(key, call);
      queue.delete(call);
      if (callsByKey.size === MAX_BATCH_SIZE) break;
    }
    return [...callsByKey.values()];
  }

  function startBatch(): void {
    const batch = takeBatch();
    isRunning = batch.length > 0;
    if (!isRunning) return;
    const output = Promise.resolve(batch.map(({ input }) => input)).then(runBatch);
    const startNextBatch = once(() => {
      clearTimeout(timer);
      // Requests that this turn of the event loop still has to read then join the batch.
      setImmediate(startBatch);
    });
    const timer = setTimeout(startNextBatch, STALL_TIMEOUT_MS);
    output.then(startNextBatch, startNextBatch);
    for (const { input, resolve } of batch) {
      // One row's constraint violation rolls the whole statement back, and must not fail the rest.
      resolve(
        output.catch((error: unknown) =>
          error instanceof pg.DatabaseError && batch.length > 1 ? runBatch([input]) : output,
        ),
      );
    }
  }

  return (input) =>
    new Promise((resolve) => {
      queue.add({ input, resolve });
      if (!isRunning) startBatch();
    });
}
