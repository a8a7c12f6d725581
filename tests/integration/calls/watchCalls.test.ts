import { startTestServices } from '../../support/startTestServices';

async function startWatchingCalls() {
  const { platform, services } = await startTestServices();
  const reportedValues: boolean[] = [];
  const stopWatching = services.calls.watchCalls((hasCall) => reportedValues.push(hasCall));
  return { audioModeSource: platform.audioModeSource, reportedValues, stopWatching };
}

test('reports a call that is already in progress', async () => {
  const { platform, services } = await startTestServices();
  const listener = jest.fn();
  platform.audioModeSource.setAudioMode('inCall');

  services.calls.watchCalls(listener);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports one call from ringing until hanging up', async () => {
  const { audioModeSource, reportedValues } = await startWatchingCalls();

  audioModeSource.setAudioMode('ringing');
  audioModeSource.setAudioMode('inCall');
  audioModeSource.setAudioMode('normal');

  expect(reportedValues).toEqual([false, true, false]);
});

test('does not observe the audio mode after the watch has stopped', async () => {
  const { audioModeSource, stopWatching } = await startWatchingCalls();

  stopWatching();

  expect(audioModeSource.getListenerCount()).toBe(0);
});
