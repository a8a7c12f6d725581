import * as fc from 'fast-check';

import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';

import { receiveCall, startDockedServices } from './startDockedServices';

const EVENT_HANDLERS = {
  connectPower: ({ platform }) => platform.dockWatcher.setPowerConnected(true),
  disconnectPower: ({ platform }) => platform.dockWatcher.setPowerConnected(false),
  connectCar: ({ platform }) => platform.bluetoothDevices.setConnected(CAR_DEVICE.id, true),
  disconnectCar: ({ platform }) => platform.bluetoothDevices.setConnected(CAR_DEVICE.id, false),
  switchScreenOff: ({ platform }) => platform.dockWatcher.setScreenOn(false),
  startManually: ({ services }) => services.dockMode.startDockMode(),
  pressStop: ({ platform }) => platform.dockWatcher.pressStop(),
  receiveCall: ({ platform }) => platform.telephony.receiveCall(),
  endCall: ({ platform }) => platform.telephony.endCall(),
  receiveSms: ({ platform }) => platform.smsMessenger.receiveMessage('+49 171 3920012'),
  receiveOtherSms: ({ platform }) => platform.smsMessenger.receiveMessage('+49 171 3920013'),
};

/** An event name, or a wait in milliseconds. Events with no wait between them interrupt asynchronous work. */
const anyStep = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EVENT_HANDLERS)) },
  { weight: 1, arbitrary: fc.constantFrom(0, 3_000, 5_000, 14_000, 15_000, 600_000) },
);

/** Returns each call answered and each SMS sent, with the state of dock mode at that moment. */
async function recordResponses(steps, autoAnswerDelaySec) {
  jest.clearAllTimers();
  const app = await startDockedServices({
    permissions: { bluetooth: 'granted' },
    settings: { triggerBluetoothIds: [CAR_DEVICE.id], autoAnswerDelaySec },
  });
  const responses = [];
  const recordResponse = async (type) => responses.push({ type, ...app.services.dockMode.store.getState() });
  app.platform.telephony.answerRingingCall = () => recordResponse('call');
  app.platform.smsMessenger.sendMessage = () => recordResponse('sms');

  for (const step of [...steps, 15_000]) {
    if (typeof step === 'number') {
      await jest.advanceTimersByTimeAsync(step);
    } else {
      EVENT_HANDLERS[step](app);
    }
  }
  return responses;
}

test('no sequence of events answers a call or sends an SMS outside dock mode', async () => {
  const observedTypes = new Set();
  const anySteps = fc.array(anyStep, { minLength: 20, maxLength: 60 });
  const property = fc.asyncProperty(anySteps, fc.integer({ min: 0, max: 10 }), async (steps, delaySec) => {
    const responses = await recordResponses(steps, delaySec);

    responses.forEach(({ type }) => observedTypes.add(type));
    expect(responses.filter(({ isActive }) => !isActive)).toEqual([]);
  });

  await fc.assert(property, { seed: 5, numRuns: 100 });

  // The property would hold trivially if the sequences never caused a response.
  expect(observedTypes).toEqual(new Set(['call', 'sms']));
});

test.each(['telephony', 'audioModeSource', 'smsMessenger'])('does not listen to %s after dock mode', async (name) => {
  const { platform } = await startDockedServices();
  await receiveCall(platform, 5_000);
  platform.telephony.endCall();

  platform.dockWatcher.pressStop();

  expect(platform[name].getListenerCount()).toBe(0);
});

test('leaves no timer if dock mode ends while a call is ringing', async () => {
  const { platform } = await startDockedServices();
  await receiveCall(platform, 1_000);

  platform.dockWatcher.pressStop();

  expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
});
