import type { BackButton } from '../../src/platform/BackButton';

export interface FakeBackButton extends BackButton {
  /** Returns whether a handler consumed the press. */
  pressBack: () => boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const handlers = new Set<() => boolean>();
  return {
    addBackHandler(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    pressBack: () => [...handlers].reverse().some((handler) => handler()),
  };
}
