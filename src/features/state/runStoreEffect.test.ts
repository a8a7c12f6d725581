import { createStore } from 'zustand/vanilla';

import { runStoreEffect } from './runStoreEffect';

function startEffect(onRun = () => {}) {
  const store = createStore(() => ({ count: 0, otherCount: 0 }));
  const calls = [];
  const unsubscribe = runStoreEffect(
    [store],
    () => ({ count: store.getState().count }),
    ({ count }) => {
      calls.push(`run ${count}`);
      onRun(store);
      return () => calls.push(`clean up ${count}`);
    },
  );
  return { store, calls, unsubscribe };
}

test('cleans up and runs again when the input changes', () => {
  const { store, calls } = startEffect();

  store.setState({ count: 1 });

  expect(calls).toEqual(['run 0', 'clean up 0', 'run 1']);
});

test('does not run again for a shallowly equal input', () => {
  const { store, calls } = startEffect();

  store.setState({ otherCount: 1 });

  expect(calls).toEqual(['run 0']);
});

test('cleans up once and stops when unsubscribed', () => {
  const { store, calls, unsubscribe } = startEffect();

  unsubscribe();
  unsubscribe();
  store.setState({ count: 1 });

  expect(calls).toEqual(['run 0', 'clean up 0']);
});

test('loses no cleanup when the effect changes its own input', () => {
  const { calls } = startEffect((store) => store.setState({ count: 1 }));

  expect(calls).toEqual(['run 0', 'clean up 0', 'run 1']);
});
