import { SIMPLE_ACTION_TYPES } from '../../../src/features/buttons/ButtonAction';
import { getButtonLabel } from '../../../src/i18n/getButtonLabel';
import { CALCULATOR_ACTION, createButton, createButtons } from '../../support/createButton';
import { startVoiceSession } from '../../support/startVoiceSession';

const SETUP = {
  settings: { pageCount: 3 },
  buttons: createButtons(CALCULATOR_ACTION, { type: 'volumeUp' }, { type: 'nowPlaying' }, { type: 'exit' }),
};

describe('on the Dock', () => {
  test.each([
    ['right', 1, 2],
    ['right', 2, 2],
    ['left', 1, 0],
    ['left', 0, 0],
  ])('"%s" on page index %i shows page index %i', async (phrase, startIndex, expectedIndex) => {
    const { services, recognizer } = await startVoiceSession(SETUP);
    services.navigation.showPage(startIndex);

    recognizer.emitFinal(phrase);

    expect(services.navigation.store.getState().pageIndex).toBe(expectedIndex);
  });

  test('a label on another page presses nothing', async () => {
    const { services, recognizer, getPressedNumbers } = await startVoiceSession(SETUP);
    services.navigation.showPage(1);

    recognizer.emitFinal('calculator');

    expect(getPressedNumbers()).toEqual([]);
  });

  describe.each(['en', 'de'])('in language %s', (language) => {
    test.each(SIMPLE_ACTION_TYPES)('the default label presses a %s button', async (type) => {
      const button = createButton({ type });
      const session = await startVoiceSession({ settings: { language, speedUnit: 'kmh' }, buttons: [button] });

      session.recognizer.emitFinal(getButtonLabel(button, 'kmh', session.services.i18n));

      expect(session.getPressedNumbers()).toEqual([1]);
    });
  });
});

describe('after a spoken press has launched an app', () => {
  async function launchCalculator(permissions = {}) {
    const session = await startVoiceSession({ ...SETUP, permissions });
    session.recognizer.emitFinal('open calculator');
    await jest.advanceTimersByTimeAsync(0);
    return session;
  }

  test('listening continues behind the app', async () => {
    const { platform, recognizer } = await launchCalculator();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Calculator');
    expect(recognizer.isListening()).toBe(true);
  });

  test('"zurück" brings the Dock to the front', async () => {
    const { platform, recognizer } = await launchCalculator({ homeRole: 'granted' });

    recognizer.emitFinal('zurück');
    await jest.advanceTimersByTimeAsync(0);

    expect(platform.appLifecycle.isForeground()).toBe(true);
  });

  test('the notification offers the return that Android blocks', async () => {
    const { platform, recognizer } = await launchCalculator();

    recognizer.emitFinal('home');

    expect(platform.microphoneService.getNotification()?.text).toBe('Say “home” or tap here to return to the Dock.');
  });

  test('"finished" stops listening', async () => {
    const { recognizer, getStatus } = await launchCalculator();

    recognizer.emitFinal('finished');

    expect(getStatus()).toBe('idle');
  });

  test.each([
    ['louder', 2],
    ['now playing', 3],
  ])('the label "%s" presses its button', async (phrase, buttonNumber) => {
    const { recognizer, getPressedNumbers } = await launchCalculator();

    recognizer.emitFinal(phrase);

    expect(getPressedNumbers()).toEqual([1, buttonNumber]);
  });

  test.each(['two', 'exit', 'calculator'])('"%s" presses nothing', async (phrase) => {
    const { recognizer, getPressedNumbers } = await launchCalculator();

    recognizer.emitFinal(phrase);

    expect(getPressedNumbers()).toEqual([1]);
  });

  test('"right" does not change the page', async () => {
    const { services, recognizer } = await launchCalculator();

    recognizer.emitFinal('right');

    expect(services.navigation.store.getState().pageIndex).toBe(0);
  });
});

test.each(['one', 'louder'])('"%s" presses nothing on a set-up screen', async (phrase) => {
  const { services, recognizer, getPressedNumbers } = await startVoiceSession(SETUP);
  services.navigation.setScreenKind('setup');

  recognizer.emitFinal(phrase);

  expect(getPressedNumbers()).toEqual([]);
});
