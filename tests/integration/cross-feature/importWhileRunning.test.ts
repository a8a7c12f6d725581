import { createBackupText, importText } from '../../support/backups';
import { createButtons } from '../../support/createButton';
import { startVoiceSession } from '../../support/startVoiceSession';

async function startDockedSession() {
  const session = await startVoiceSession({
    settings: { triggerOnPower: true, autoAnswer: true, dockingVolume: 0.9 },
    buttons: createButtons({ type: 'trip' }),
    permissions: { answerCalls: 'granted' },
  });
  session.platform.dockWatcher.setPowerConnected(true);
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

async function importSetup(session, setup = {}) {
  await importText(session, createBackupText(setup));
  await jest.advanceTimersByTimeAsync(0);
}

test('an import without the trigger ends dock mode and restores the volume', async () => {
  const session = await startDockedSession();

  await importSetup(session);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(session.platform.audioOutput.store.getState().volumeIndex).toBe(5);
});

test('an import without auto-answer cancels a pending answer', async () => {
  const session = await startDockedSession();
  session.platform.telephony.receiveCall();

  await importSetup(session, { settings: { triggerOnPower: true } });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.platform.telephony.getAnswerCount()).toBe(0);
});

test('an import without the trip button stops the location service', async () => {
  const session = await startDockedSession();

  await importSetup(session, { settings: { triggerOnPower: true } });

  expect(session.platform.locationSession.store.getState().notification).toBeNull();
});

test('undoing an import within the grace period keeps dock mode on', async () => {
  const session = await startDockedSession();
  await importSetup(session);

  await session.services.backups.undoImport();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.services.dockMode.store.getState().isActive).toBe(true);
});

test('a running voice session presses imported buttons by their labels', async () => {
  const session = await startDockedSession();
  await importSetup(session, { buttons: [{}, { label: 'Silence' }] });

  session.recognizer.emitFinal('silence');

  expect(session.getPressedNumbers()).toEqual([2]);
});
