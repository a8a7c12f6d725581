import type { Unsubscribe } from '../../src/platform/Unsubscribe';

interface Emitter<Arguments extends unknown[]> {
  addListener: (listener: (...eventArguments: Arguments) => void) => Unsubscribe;
  emitEvent: (...eventArguments: Arguments) => void;
  getListenerCount: () => number;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...eventArguments: Arguments) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (...eventArguments) => [...listeners].forEach((listener) => listener(...eventArguments)),
    getListenerCount: () => listeners.size,
  };
}
