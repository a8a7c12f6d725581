import type { Unsubscribe } from './Unsubscribe';

export interface BackButton {
  /** `handler` returns true to consume the press. The handler that was added last is called first. */
  addBackHandler: (handler: () => boolean) => Unsubscribe;
}
