import type { Unsubscribe } from '../../src/platform/Unsubscribe';

interface EventRelay<Event> {
  setListener: (listener: (event: Event) => void) => Unsubscribe;
  emitEvent: (event: Event) => void;
}

/** Buffers the latest event while there is no listener, and delivers it in a microtask after `setListener`. */
export function createEventRelay<Event>(): EventRelay<Event> {
  let listener: ((event: Event) => void) | null = null;
  let pendingEvents: Event[] = [];

  function emitEvent(event: Event): void {
    pendingEvents = listener ? [] : [event];
    listener?.(event);
  }

  return {
    setListener(newListener) {
      listener = newListener;
      void Promise.resolve().then(() => pendingEvents.forEach(emitEvent));
      return () => {
        listener = null;
      };
    },
    emitEvent,
  };
}
