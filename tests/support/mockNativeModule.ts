type EventListener = (event?: object) => void;

const nativeModules: Record<string, object> = {};

/**
 * The replacement for Expo's function of this name. An adapter test installs it with
 * `jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'))`.
 */
export function requireNativeModule(moduleName: string): object {
  nativeModules[moduleName] ??= {};
  return nativeModules[moduleName];
}

/** Gives the native module `moduleName` these `functions` and an event emitter with no listeners. */
export function mockNativeModule<Functions extends object>(moduleName: string, functions: Functions) {
  const subscriptions = new Set<{ eventName: string; listener: EventListener }>();

  function addListener(eventName: string, listener: EventListener) {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  }

  function emitEvent(eventName: string, event?: object) {
    for (const subscription of [...subscriptions]) {
      if (subscription.eventName === eventName) {
        subscription.listener(event);
      }
    }
  }

  Object.setPrototypeOf(requireNativeModule(moduleName), { ...functions, addListener });
  return { ...functions, emitEvent, getListenerCount: () => subscriptions.size };
}
