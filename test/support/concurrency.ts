/** Runs `task(0)` to `task(taskCount - 1)`, with at most `concurrency` running at a time. */
export async function runConcurrently(
  taskCount: number,
  concurrency: number,
  task: (index: number) => Promise<unknown>,
): Promise<void> {
  let nextIndex = 0;
  await Promise.all(
    Array.from({ length: concurrency }, async () => {
      while (nextIndex < taskCount) await task(nextIndex++);
    }),
  );
}
