import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDrivingLocked } from '../state/useIsDrivingLocked';
import { useIsPhoneLocked } from '../state/useIsPhoneLocked';

import { PassengerPrompt } from './PassengerPrompt';
import { UnlockPrompt } from './UnlockPrompt';

/** Returns the prompt of the first condition that blocks set-up, or null if none does. */
function useGatePrompt(): ReactNode {
  const isPhoneLocked = useIsPhoneLocked();
  const isDrivingLocked = useIsDrivingLocked();
  if (isPhoneLocked) {
    return <UnlockPrompt />;
  }
  return isDrivingLocked ? <PassengerPrompt /> : null;
}

/**
 * Wraps every set-up screen. A screen mounts only once the gate has been open. If the gate closes later, the screen is
 * hidden but stays mounted, so that a draft survives.
 */
export function SetupGate({ children }: PropsWithChildren): ReactNode {
  const prompt = useGatePrompt();
  const isFocused = useIsFocused();
  const isOpen = prompt === null;
  const [hasBeenOpen, setHasBeenOpen] = useState(isOpen);
  if (isOpen && !hasBeenOpen) {
    setHasBeenOpen(true);
  }

  return (
    <>
      {/* Not collapsable: hiding would otherwise reparent an open dialog, which Android reopens above the prompt. */}
      <View testID="gated-screen" collapsable={false} style={isOpen ? styles.visible : styles.hidden}>
        {hasBeenOpen && children}
      </View>
      {isFocused && prompt}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
