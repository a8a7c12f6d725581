import { speak } from 'expo-speech';

import { createAndroidSpeechSynthesizer } from './createAndroidSpeechSynthesizer';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function startSpeaking() {
  const completion = createAndroidSpeechSynthesizer().speakText('Büro wird angerufen', 'de');
  const [text, options] = jest.mocked(speak).mock.lastCall;
  return { completion, text, options };
}

test('passes the text and its language', () => {
  expect(startSpeaking()).toMatchObject({ text: 'Büro wird angerufen', options: { language: 'de' } });
});

test.each(['onDone', 'onStopped'])('resolves on %s', async (callbackName) => {
  const { completion, options } = startSpeaking();

  options[callbackName]();

  await expect(completion).resolves.toBeUndefined();
});

test('rejects when the speech engine fails', async () => {
  const { completion, options } = startSpeaking();

  options.onError(new Error('Engine failure'));

  await expect(completion).rejects.toThrow('Engine failure');
});
