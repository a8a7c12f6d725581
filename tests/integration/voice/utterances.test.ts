import { createButtons } from '../../support/createButton';
import { startVoiceSession } from '../../support/startVoiceSession';

const SETUP = { settings: { buttonsPerPage: 16 }, buttons: createButtons(...Array(16).fill({ type: 'volumeUp' })) };

test('presses once for an interim result followed by an empty final one', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitInterim('three');
  recognizer.emitFinal('');
  recognizer.emitEnd(null);

  expect(getPressedNumbers()).toEqual([3]);
});

test('presses once for an interim result followed by silence', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitInterim('three');
  recognizer.emitEnd(null);

  expect(getPressedNumbers()).toEqual([3]);
});

test('presses once for interim "three" followed by final "3"', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitInterim('three');
  recognizer.emitFinal('3');

  expect(getPressedNumbers()).toEqual([3]);
});

test('does not press 6 for interim "six" followed by final "sixteen"', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitInterim('six');
  recognizer.emitFinal('sixteen');

  expect(getPressedNumbers()).toEqual([16]);
});

test('discards an interim result that an error truncated', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitInterim('six');
  recognizer.emitEnd('network');

  expect(getPressedNumbers()).toEqual([]);
});

test('presses twice for a repeated command', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitFinal('two');
  recognizer.emitFinal(' two');

  expect(getPressedNumbers()).toEqual([2, 2]);
});

test('uses the best alternative that is a command', async () => {
  const { recognizer, getPressedNumbers } = await startVoiceSession(SETUP);

  recognizer.emitFinal('tree', 'three', 'thirteen');

  expect(getPressedNumbers()).toEqual([3]);
});
