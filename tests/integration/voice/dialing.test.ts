import { createButton } from '../../support/createButton';
import { startVoiceSession } from '../../support/startVoiceSession';

const DIAL_BUTTON = createButton(
  { type: 'dial', name: 'Office', phoneNumber: '+493023125000' },
  { label: 'Call office' },
);

const CALL_INTENT_URI = 'tel:+493023125000#Intent;action=android.intent.action.CALL;end';

async function startDial(settings = {}) {
  const session = await startVoiceSession({ settings, buttons: [DIAL_BUTTON] });
  session.recognizer.emitFinal('one');
  return session;
}

test.each([
  ['en', 'Calling Office'],
  ['de', 'Office wird angerufen'],
])('announces the call in language %s', async (languageCode, text) => {
  const { platform } = await startDial({ language: languageCode });

  expect(platform.speechSynthesizer.store.getState().lastAnnouncement).toEqual({ text, languageCode });
});

test.each([
  [2_999, []],
  [3_000, [1]],
])('after %i ms has pressed %j', async (elapsedMs, expectedNumbers) => {
  const { getPressedNumbers } = await startDial();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getPressedNumbers()).toEqual(expectedNumbers);
});

test.each([
  [6_999, []],
  [7_000, [1]],
])('with an announcement that never ends, after %i ms has pressed %j', async (elapsedMs, expectedNumbers) => {
  const { platform, recognizer, getPressedNumbers } = await startVoiceSession({ buttons: [DIAL_BUTTON] });
  jest.spyOn(platform.speechSynthesizer, 'speakText').mockReturnValue(new Promise(() => {}));

  recognizer.emitFinal('one');
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getPressedNumbers()).toEqual(expectedNumbers);
});

test.each([
  ['"abbrechen"', ({ recognizer }) => recognizer.emitFinal('abbrechen')],
  ['an interim "cancel"', ({ recognizer }) => recognizer.emitInterim('cancel')],
  ['"cancel" merged with the announcement', ({ recognizer }) => recognizer.emitFinal('calling office cancel')],
  ['"finished"', ({ recognizer }) => recognizer.emitFinal('finished')],
  ['"home"', ({ recognizer }) => recognizer.emitFinal('home')],
  ['an incoming call', ({ platform }) => platform.audioModeSource.setAudioMode('ringing')],
  ['another app coming to the front', ({ platform }) => platform.appLifecycle.showOtherApp('Maps')],
])('%s cancels the dial', async (_cause, cancelDial) => {
  const session = await startDial();
  await jest.advanceTimersByTimeAsync(2_900);

  cancelDial(session);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.getPressedNumbers()).toEqual([]);
});

test('does not dial again when it mistakes a cancelled announcement for the label', async () => {
  const { services, recognizer, getPressedNumbers } = await startDial();
  recognizer.emitInterim('calling');
  services.dialCountdown.cancelCountdown();

  recognizer.emitFinal('calling office', 'call office');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getPressedNumbers()).toEqual([]);
});

test('does not report its own announcement as not understood', async () => {
  const { services, recognizer } = await startDial();

  recognizer.emitFinal('calling office');

  expect(services.voice.store.getState().lastPhrase).toEqual({ text: 'one', isUnderstood: true });
});

test('accepts the next command after an error has truncated the announcement', async () => {
  const { services, recognizer, getPressedNumbers } = await startDial();
  recognizer.emitInterim('calling');
  services.dialCountdown.cancelCountdown();
  recognizer.emitEnd('network');
  await jest.advanceTimersByTimeAsync(100);

  recognizer.emitFinal('one');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(getPressedNumbers()).toEqual([1]);
});

test('dials on a new request after a cancellation', async () => {
  const { recognizer, getPressedNumbers } = await startDial();
  recognizer.emitFinal('cancel');

  recognizer.emitFinal('call office');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(getPressedNumbers()).toEqual([1]);
});

test.each([
  [{ type: 'appShortcut', packageName: 'com.android.contacts', shortcutId: 'call-1' }, []],
  [{ type: 'intentShortcut', packageName: 'com.example.speeddial', intentUri: CALL_INTENT_URI }, []],
  [{ type: 'appShortcut', packageName: 'com.example.maps', shortcutId: 'office' }, [1]],
])('before the delay has passed, the shortcut %j has pressed %j', async (shortcut, expectedNumbers) => {
  const session = await startVoiceSession({ buttons: [createButton({ ...shortcut, name: 'Office' })] });

  session.recognizer.emitFinal('office');

  expect(session.getPressedNumbers()).toEqual(expectedNumbers);
});
