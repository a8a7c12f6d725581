import { createStore } from 'zustand/vanilla';

import type { MicrophoneService } from '../../platform/MicrophoneService';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { CallService } from '../calls/createCallService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';
import { runWhile } from '../state/runWhile';

import { createUtteranceListener } from './createUtteranceListener';
import type { CommandDependencies } from './executeCommand';
import { prepareListening } from './prepareListening';
import type { VoiceFailure } from './recognition/VoiceFailure';
import { reportFailure, type FailureDependencies } from './reportFailure';
import { runScreenOffTimeout, type ScreenOffDependencies } from './runScreenOffTimeout';
import { IDLE_STATE, isVoiceActive, type VoiceState } from './VoiceState';
import { waitForForeground } from './waitForForeground';
import { watchUtterances, type ListeningDependencies } from './watchUtterances';

export interface VoiceService {
  store: ReadonlyStore<VoiceState>;
  startService: () => void;
  /** Has no effect unless idle. Never rejects: a failure shows a notice. */
  startListening: () => Promise<void>;
  stopListening: () => void;
}

interface Dependencies
  extends
    Omit<CommandDependencies, 'stopListening'>,
    FailureDependencies,
    ListeningDependencies,
    ScreenOffDependencies {
  microphoneService: MicrophoneService;
  calls: CallService;
}

/** The methods only change `status`. The microphone, the foreground service and the timers follow from it. */
export function createVoiceService(dependencies: Dependencies): VoiceService {
  const { microphoneService, texts } = dependencies;
  const { buttonActions, calls, dialCountdown, dockMode, errors, lifecycle, settings } = dependencies;
  const store = createStore<VoiceState>(() => IDLE_STATE);

  function stopListening(): void {
    store.setState(IDLE_STATE);
  }

  function handleFailure(failure: VoiceFailure): void {
    stopListening();
    reportFailure(failure, dependencies);
  }

  async function startListening(): Promise<void> {
    if (store.getState().status !== 'idle') {
      return;
    }
    store.setState({ status: 'starting' });
    const failure = await prepareListening(dependencies);
    // A permission dialog pauses the activity, and Android starts a microphone service only for a visible app.
    await waitForForeground(lifecycle);
    if (store.getState().status !== 'starting') {
      return;
    }
    if (failure) {
      handleFailure(failure);
    } else {
      // `startSession` changes this to `listening` unless there is a call.
      store.setState({ status: 'paused' });
    }
  }

  function startMicrophoneService(): undefined {
    void errors.runGuarded(() => microphoneService.startService(texts.getNotification()), 'backgroundServiceFailed');
  }

  /** The foreground service outlasts a call, because it could not be started again from the background. */
  function startSession(): Unsubscribe {
    const subscriptions = [
      runStoreEffect([settings.store], () => settings.store.getState().language, startMicrophoneService),
      microphoneService.subscribeToStopRequests(stopListening),
      runScreenOffTimeout(stopListening, dependencies),
      calls.watchCalls((hasCall) => store.setState({ status: hasCall ? 'paused' : 'listening' })),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void errors.runGuarded(microphoneService.stopService);
    };
  }

  function startCommandRecognition(): Unsubscribe {
    const utteranceListener = createUtteranceListener({ ...dependencies, stopListening }, (lastPhrase) =>
      store.setState({ lastPhrase }),
    );
    const stopWatching = watchUtterances(dependencies, { ...utteranceListener, onFailure: handleFailure });
    return () => {
      stopWatching();
      dialCountdown.cancelCountdown();
    };
  }

  function startService(): void {
    runWhile([store], () => isVoiceActive(store.getState()), startSession);
    runWhile([store], () => store.getState().status === 'listening', startCommandRecognition);
    buttonActions.addExitListener(stopListening);
    dockMode.store.subscribe((state, previousState) => {
      if (previousState.isActive && !state.isActive) {
        stopListening();
      }
    });
    // Behind another app, a tap could not cancel the dial.
    lifecycle.store.subscribe(({ isForeground }) => {
      if (!isForeground) {
        dialCountdown.cancelCountdown();
      }
    });
  }

  return { store, startService, startListening, stopListening };
}
