/**
 * Returns a function that requests a run of `task`. Runs never overlap: any number of requests
 * during a run cause one more run. `task` must not reject.
 */
export function createCoalescedTask(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
