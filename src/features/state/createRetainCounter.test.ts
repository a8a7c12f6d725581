import { createRetainCounter } from './createRetainCounter';

test('is not retained after the last release', () => {
  const counter = createRetainCounter();
  const releaseResource = counter.retainResource();

  releaseResource();

  expect(counter.isRetained()).toBe(false);
});

test('stays retained by a second caller when the first releases twice', () => {
  const counter = createRetainCounter();
  const releaseResource = counter.retainResource();
  counter.retainResource();

  releaseResource();
  releaseResource();

  expect(counter.isRetained()).toBe(true);
});
