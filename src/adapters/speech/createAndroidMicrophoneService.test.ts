import { mockNativeModule } from '../../../tests/support/mockNativeModule';

import { createAndroidMicrophoneService } from './createAndroidMicrophoneService';

jest.mock('expo', () => jest.requireActual('../../../tests/support/mockNativeModule'));

test("passes the notification's texts in the module's order", async () => {
  const nativeModule = mockNativeModule('CarDockMicrophone', { startService: jest.fn() });

  await createAndroidMicrophoneService().startService({
    channelName: 'Channel',
    title: 'Title',
    text: 'Text',
    stopLabel: 'Stop',
  });

  expect(nativeModule.startService).toHaveBeenCalledWith('Channel', 'Title', 'Text', 'Stop');
});

test('reports a stop request', () => {
  const nativeModule = mockNativeModule('CarDockMicrophone', {});
  const listener = jest.fn();
  createAndroidMicrophoneService().subscribeToStopRequests(listener);

  nativeModule.emitEvent('onStopRequest');

  expect(listener).toHaveBeenCalledTimes(1);
});
