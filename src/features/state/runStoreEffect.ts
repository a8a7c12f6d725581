import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '../../platform/Unsubscribe';

export interface Subscribable {
  subscribe: (listener: () => void) => Unsubscribe;
}

/**
 * React's `useEffect` for code outside React. Runs `runEffect` now, and again whenever a change in one of `stores`
 * makes `selectInput` return a shallowly different value. The cleanup that `runEffect` returns is called before the
 * next run and on unsubscribing. An effect may change the stores: it then runs again after it has returned.
 */
export function runStoreEffect<Input>(
  stores: readonly Subscribable[],
  selectInput: () => Input,
  runEffect: (input: Input) => (() => void) | undefined,
): Unsubscribe {
  let lastRun: { input: Input; cleanUp?: () => void } | undefined;
  let isRunning = false;

  function synchronizeEffect(): void {
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (!lastRun || !shallow(lastRun.input, selectInput())) {
        lastRun?.cleanUp?.();
        lastRun = { input: selectInput() };
        lastRun.cleanUp = runEffect(lastRun.input);
      }
    } finally {
      isRunning = false;
    }
  }

  const subscriptions = stores.map((store) => store.subscribe(synchronizeEffect));
  synchronizeEffect();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    lastRun?.cleanUp?.();
    lastRun = undefined;
  };
}
