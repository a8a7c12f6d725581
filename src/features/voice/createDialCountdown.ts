import { once } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { SpeechSynthesizer } from '../../platform/SpeechSynthesizer';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import type { VoiceTexts } from './VoiceTexts';

const DIAL_DELAY_SEC = 3;

/** The countdown starts after this time even if the speech engine has not reported the announcement's end. */
const ANNOUNCEMENT_TIMEOUT_MS = 4_000;

interface DialRequest {
  name: string;
  onElapsed: () => void;
}

export interface PendingDial {
  name: string;
  remainingSec: number;
}

interface CountdownState {
  pendingDial: PendingDial | null;
}

export interface DialCountdown {
  store: ReadonlyStore<CountdownState>;
  /** Announces the call, waits `DIAL_DELAY_SEC` and then calls `request.onElapsed`. */
  startCountdown: (request: DialRequest) => void;
  /** Has no effect without a pending dial. */
  cancelCountdown: () => void;
}

interface Dependencies {
  scheduler: Scheduler;
  speechSynthesizer: SpeechSynthesizer;
  errors: ErrorReporter;
  settings: SettingsService;
  texts: VoiceTexts;
}

export function createDialCountdown(dependencies: Dependencies): DialCountdown {
  const { scheduler, speechSynthesizer, errors, settings, texts } = dependencies;
  const store = createStore<CountdownState>(() => ({ pendingDial: null }));
  let currentRequest: DialRequest | null = null;
  let cancelTimeout: CancelTimeout | undefined;

  function cancelCountdown(): void {
    if (currentRequest) {
      currentRequest = null;
      cancelTimeout?.();
      store.setState({ pendingDial: null });
      void errors.runGuarded(speechSynthesizer.stopSpeaking);
    }
  }

  function advanceCountdown(request: DialRequest, remainingSec: number): void {
    if (request !== currentRequest) {
      return;
    }
    if (remainingSec === 0) {
      cancelCountdown();
      request.onElapsed();
      return;
    }
    cancelTimeout?.();
    cancelTimeout = scheduler.scheduleTimeout(() => advanceCountdown(request, remainingSec - 1), 1_000);
    store.setState({ pendingDial: { name: request.name, remainingSec } });
  }

  function startCountdown(request: DialRequest): void {
    cancelCountdown();
    currentRequest = request;
    store.setState({ pendingDial: { name: request.name, remainingSec: DIAL_DELAY_SEC } });

    const handleAnnouncementEnd = once(() => advanceCountdown(request, DIAL_DELAY_SEC));
    cancelTimeout = scheduler.scheduleTimeout(handleAnnouncementEnd, ANNOUNCEMENT_TIMEOUT_MS);
    const announcement = texts.getDialAnnouncement(request.name);
    void errors
      .runGuarded(() => speechSynthesizer.speakText(announcement, settings.store.getState().language))
      .then(handleAnnouncementEnd);
  }

  return { store, startCountdown, cancelCountdown };
}
