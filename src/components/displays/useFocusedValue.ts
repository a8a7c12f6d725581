import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../../platform/Unsubscribe';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Like `useSyncExternalStore`, but unsubscribes while another screen covers this one, as the Cockpit covers the Dock. */
export function useFocusedValue<Value>(subscribe: (listener: () => void) => Unsubscribe, getValue: () => Value): Value {
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getValue);
}
