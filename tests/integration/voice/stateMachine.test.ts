import * as fc from 'fast-check';

import { RECOGNITION_ERROR_CODES } from '../../../src/platform/SpeechRecognizer';
import { CALCULATOR_ACTION, createButtons } from '../../support/createButton';
import { startVoiceSession } from '../../support/startVoiceSession';

const BUTTONS = createButtons({ type: 'dial', name: 'Office', phoneNumber: '+493023125000' }, CALCULATOR_ACTION);

const EVENT_HANDLERS = {
  start: ({ services }) => void services.voice.startListening(),
  stop: ({ services }) => services.voice.stopListening(),
  interim: ({ recognizer }, phrase) => recognizer.emitInterim(phrase),
  final: ({ recognizer }, phrase) => recognizer.emitFinal(phrase),
  end: ({ recognizer }, errorCode) => recognizer.emitEnd(errorCode),
  audioMode: ({ platform }, audioMode) => platform.audioModeSource.setAudioMode(audioMode),
  pause: ({ platform }) => platform.appLifecycle.showOtherApp('Maps'),
  resume: ({ platform }) => platform.appLifecycle.resumeApp(),
};

const anyEvent = fc.oneof(
  fc.tuple(fc.constantFrom('start', 'resume')),
  fc.tuple(fc.constantFrom('start', 'stop', 'pause', 'resume')),
  fc.tuple(fc.constantFrom('interim', 'final'), fc.constantFrom('', 'one', 'two', 'cancel', 'finished', 'hello')),
  fc.tuple(fc.constant('end'), fc.constantFrom(null, ...RECOGNITION_ERROR_CODES)),
  fc.tuple(fc.constant('audioMode'), fc.constantFrom('normal', 'inCall')),
);

const anySteps = fc.array(fc.tuple(anyEvent, fc.constantFrom(0, 50, 600, 4_000)), { minLength: 10, maxLength: 40 });

/** Calls `checkStep` after each step of many random sequences, and `checkEnd` after each sequence. */
async function runRandomSequences({ checkStep = (_session) => {}, checkEnd = async (_session) => {} }) {
  await fc.assert(
    fc.asyncProperty(anySteps, fc.boolean(), async (steps, isContinuous) => {
      jest.clearAllTimers();
      const session = await startVoiceSession({ settings: { themeMode: 'off' }, buttons: BUTTONS });
      session.recognizer.store.setState({ isContinuous });
      for (const [[eventName, argument], delayMs] of steps) {
        EVENT_HANDLERS[eventName](session, argument);
        await jest.advanceTimersByTimeAsync(delayMs);
        checkStep(session);
      }
      await checkEnd(session);
    }),
    { seed: 6, numRuns: 40 },
  );
}

test('holds the microphone, its service and a pending dial only in the statuses that allow them', async () => {
  const allowedResources = {
    idle: [],
    starting: [],
    paused: ['service'],
    listening: ['service', 'microphone', 'dial'],
  };

  await runRandomSequences({
    checkStep({ platform, services, recognizer, getStatus }) {
      const resources = {
        service: platform.microphoneService.getNotification(),
        microphone: recognizer.isListening(),
        dial: services.dialCountdown.store.getState().pendingDial,
      };
      const heldResources = Object.keys(resources).filter((name) => resources[name]);

      expect(allowedResources[getStatus()]).toEqual(expect.arrayContaining(heldResources));
    },
  });
});

test('never starts a second recognition, or the service from the background', async () => {
  await runRandomSequences({
    checkStep: ({ platform }) => expect(platform.monitor.capturedErrors).toEqual([]),
  });
});

test('always reopens the microphone while the status is listening', async () => {
  await runRandomSequences({
    async checkEnd({ recognizer, getStatus }) {
      await jest.advanceTimersByTimeAsync(4_000);

      expect(recognizer.isListening()).toBe(getStatus() === 'listening');
    },
  });
});

test('leaves no timer or call listener after stopping', async () => {
  await runRandomSequences({
    async checkEnd({ platform, services }) {
      services.voice.stopListening();
      services.notices.dismissNotice();

      expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
      expect(platform.audioModeSource.getListenerCount()).toBe(0);
    },
  });
});
