import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';

import { GateScreen } from './GateScreen';
import { PassengerPrompt } from './PassengerPrompt';
import { useIsDrivingLocked } from './useIsDrivingLocked';

function UnlockPrompt(): ReactNode {
  const { t } = useLingui();
  const { lockScreen, navigation } = useServices();
  return (
    <GateScreen
      icon={Lock}
      title={t`The phone is locked`}
      message={t`Unlock it to change buttons or settings.`}
      confirmLabel={t`Unlock`}
      onConfirm={() => void lockScreen.requestUnlock()}
      onCancel={() => navigation.requestRoute({ name: 'Dock' })}
    />
  );
}

/** Returns the prompt of the first condition that bars set-up, or null if none does. */
function useGatePrompt(): ReactNode {
  const { lockScreen } = useServices();
  const isLocked = useStore(lockScreen.store, (state) => state.isLocked);
  const isDrivingLocked = useIsDrivingLocked();
  if (isLocked) {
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
