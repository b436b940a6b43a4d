interface Entry<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Runs at most one `processBatch` per key at a time. Inputs that arrive meanwhile form the next
 * batch, in arrival order. `processBatch` returns one output per input.
 */
export function createBatchQueue<Input, Output>(
  maxBatchSize: number,
  processBatch: (key: string, inputs: Input[]) => Promise<Output[]>
): (key: string, input: Input) => Promise<Output> {
  const queues = new Map<string, Entry<Input, Output>[]>();

  async function drainQueue(key: string, queue: Entry<Input, Output>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      const inputs = batch.map(({ input }) => input);
      try {
        const outputs = await processBatch(key, inputs);
        batch.forEach(({ resolve }, index) => resolve(outputs[index]));
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    queues.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const entry = { input, resolve, reject };
      const queue = queues.get(key);
      if (queue) queue.push(entry);
      else void drainQueue(key, [entry]);
    });
}
