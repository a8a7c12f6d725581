import { createButtons } from '../../support/createButton';
import { holdSpeed } from '../../support/driving';
import { startVoiceSession } from '../../support/startVoiceSession';

const BUTTONS = createButtons({ type: 'mute' }, { type: 'dial', name: 'Anna', phoneNumber: '0171 3920012' });

async function startDockedSession(settings) {
  const session = await startVoiceSession({
    settings,
    buttons: BUTTONS,
    permissions: { answerCalls: 'granted', overlay: 'granted' },
  });
  session.services.dockMode.startDockMode();
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

test('a spoken number presses its button over the lock screen', async () => {
  const { platform, recognizer, getPressedNumbers } = await startDockedSession({ unlockOnStart: true });
  platform.keyguard.setStatus('secured');

  recognizer.emitFinal('one');

  expect(getPressedNumbers()).toEqual([1]);
});

test('a spoken number presses its button under the driving lock', async () => {
  const { platform, recognizer, getPressedNumbers } = await startDockedSession({ drivingLock: true });
  await holdSpeed(platform, 50);

  recognizer.emitFinal('one');

  expect(getPressedNumbers()).toEqual([1]);
});

test('voice control releases the microphone for an automatically answered call', async () => {
  const { platform, recognizer } = await startDockedSession({ autoAnswer: true });

  platform.telephony.receiveCall();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(platform.telephony.store.getState().phoneState).toBe('offHook');
  expect(recognizer.isListening()).toBe(false);
});

test('listening resumes after an automatically answered call', async () => {
  const { platform, recognizer } = await startDockedSession({ autoAnswer: true });
  platform.telephony.receiveCall();
  await jest.advanceTimersByTimeAsync(5_000);

  platform.telephony.endCall();

  expect(recognizer.isListening()).toBe(true);
});

test('an automatically answered call cancels a spoken direct dial', async () => {
  const { platform, recognizer, getPressedNumbers } = await startDockedSession({ autoAnswer: true });
  recognizer.emitFinal('Anna');

  platform.telephony.receiveCall();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getPressedNumbers()).toEqual([]);
});

test('"home" returns from the app that docking opened', async () => {
  const dockingApp = { name: 'Maps', packageName: 'com.example.maps' };
  const { platform, recognizer } = await startDockedSession({ dockingApp });
  await jest.advanceTimersByTimeAsync(1_000);
  const bringToFront = jest.spyOn(platform.appActivity, 'bringToFront');

  recognizer.emitFinal('home');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(bringToFront).toHaveBeenCalledTimes(1);
  expect(platform.appLifecycle.isForeground()).toBe(true);
});
