import { useState } from 'react';

/** Returns whether `task` is running, and a function that starts it. `task` must not reject. */
export function usePendingTask(task: () => Promise<void>): [isPending: boolean, startTask: () => void] {
  const [isPending, setIsPending] = useState(false);

  function startTask(): void {
    setIsPending(true);
    void task().finally(() => setIsPending(false));
  }

  return [isPending, startTask];
}
