import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidDockWatcher } from './createAndroidDockWatcher';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test.each([
  ['never', false, false],
  ['whileScreenOn', true, false],
  ['always', true, true],
])(
  'maps magnetSampling %s to the service options',
  async (magnetSampling, samplesMagnetWithScreenOn, samplesMagnetWithScreenOff) => {
    const nativeModule = mockNativeModule('CarDockDock', { startService: jest.fn() });

    await createAndroidDockWatcher().startWatching({ title: 'Dock mode is on', magnetSampling });

    expect(nativeModule.startService).toHaveBeenCalledWith({
      title: 'Dock mode is on',
      samplesMagnetWithScreenOn,
      samplesMagnetWithScreenOff,
    });
  },
);

test('reports signals until unsubscribed', () => {
  const nativeModule = mockNativeModule('CarDockDock', {});
  const listener = jest.fn();
  const unsubscribe = createAndroidDockWatcher().subscribeToSignals(listener);

  nativeModule.emitEvent('onSignals', { isPowerConnected: true });
  unsubscribe();
  nativeModule.emitEvent('onSignals', { isPowerConnected: false });

  expect(listener.mock.calls).toEqual([[{ isPowerConnected: true }]]);
});

test('reports a Stop press', () => {
  const nativeModule = mockNativeModule('CarDockDock', {});
  const listener = jest.fn();
  createAndroidDockWatcher().subscribeToStopPresses(listener);

  nativeModule.emitEvent('onStopPress');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('rounds the wake lock timeout up to an integer', () => {
  const nativeModule = mockNativeModule('CarDockDock', { acquireWakeLock: jest.fn() });

  createAndroidDockWatcher().acquireWakeLock(1500.2);

  expect(nativeModule.acquireWakeLock).toHaveBeenCalledWith(1501);
});

test('passes the texts of the open prompt in the order of the native parameters', async () => {
  const nativeModule = mockNativeModule('CarDockDock', { showOpenPrompt: jest.fn() });

  await createAndroidDockWatcher().showOpenPrompt({ channelName: 'Channel', title: 'Title', body: 'Body' });

  expect(nativeModule.showOpenPrompt).toHaveBeenCalledWith('Channel', 'Title', 'Body');
});
