import { Linking } from 'react-native';

import { mockNativeModule } from '../../../tests/support/mockNativeModule';

import { createAndroidSpeechRecognizer } from './createAndroidSpeechRecognizer';

jest.mock('expo-device', () => ({ platformApiLevel: null }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest
    .requireActual('../../../tests/support/mockNativeModule')
    .requireNativeModule('ExpoSpeechRecognition'),
}));

const OPTIONS = { locale: 'de-DE', isOnDevice: true, switchLocales: ['en-US', 'de-DE'], biasingPhrases: ['fertig'] };

function mockRecognizer(apiLevel: number, functions: object) {
  jest.requireMock('expo-device').platformApiLevel = apiLevel;
  return mockNativeModule('ExpoSpeechRecognition', functions);
}

function startRecognition(apiLevel = 34) {
  const nativeModule = mockRecognizer(apiLevel, { start: jest.fn(), abort: jest.fn() });
  const listener = { onResult: jest.fn(), onEnd: jest.fn() };
  const stopRecognition = createAndroidSpeechRecognizer().startRecognition(OPTIONS, listener);
  return { nativeModule, ...listener, stopRecognition, startOptions: nativeModule.start.mock.lastCall[0] };
}

describe('options', () => {
  test('passes every option on Android 14', () => {
    expect(startRecognition(34).startOptions).toEqual({
      lang: 'de-DE',
      continuous: true,
      interimResults: true,
      maxAlternatives: 5,
      requiresOnDeviceRecognition: true,
      contextualStrings: ['fertig'],
      androidIntentOptions: {
        EXTRA_LANGUAGE_MODEL: 'web_search',
        EXTRA_ENABLE_LANGUAGE_SWITCH: 'balanced',
        EXTRA_LANGUAGE_SWITCH_ALLOWED_LANGUAGES: ['en-US', 'de-DE'],
      },
    });
  });

  test('omits language switching on Android 13', () => {
    expect(startRecognition(33).startOptions.androidIntentOptions).toEqual({ EXTRA_LANGUAGE_MODEL: 'web_search' });
  });

  test('is not continuous on Android 12', () => {
    expect(startRecognition(32).startOptions.continuous).toBe(false);
  });
});

describe('events', () => {
  test.each([
    ['result', { results: [{ transcript: 'drei' }, { transcript: 'frei' }], isFinal: false }, ['drei', 'frei'], false],
    ['nomatch', {}, [], true],
  ])('converts a %s event to a result', (eventName, event, transcripts, isFinal) => {
    const { nativeModule, onResult } = startRecognition();
    nativeModule.emitEvent('audiostart');

    nativeModule.emitEvent(eventName, event);

    expect(onResult.mock.calls).toEqual([[{ transcripts, isFinal }]]);
  });

  test.each([
    ['no-speech', null],
    ['speech-timeout', null],
    ['audio-capture', 'audio'],
    ['too-many-requests', 'busy'],
    ['language-not-supported', 'language'],
    ['network', 'network'],
    ['service-not-allowed', 'permission'],
    ['client', 'unknown'],
  ])('ends once for the error %s, with code %s', (error, expectedCode) => {
    const { nativeModule, onEnd } = startRecognition();
    nativeModule.emitEvent('audiostart');

    nativeModule.emitEvent('error', { error });
    nativeModule.emitEvent('end');

    expect(onEnd.mock.calls).toEqual([[expectedCode]]);
  });

  test('reports an error that prevents the start', () => {
    const { nativeModule, onEnd } = startRecognition();

    nativeModule.emitEvent('error', { error: 'not-allowed', code: -1 });

    expect(onEnd).toHaveBeenCalledWith('permission');
  });

  test('ignores the last events of an aborted recognition', () => {
    const { nativeModule, onEnd } = startRecognition();

    nativeModule.emitEvent('error', { error: 'aborted', code: -1 });
    nativeModule.emitEvent('error', { error: 'no-speech', code: 7 });
    nativeModule.emitEvent('end');

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('aborts and removes its listeners when stopped', () => {
    const { nativeModule, stopRecognition } = startRecognition();
    nativeModule.emitEvent('audiostart');

    stopRecognition();

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    expect(nativeModule.getListenerCount()).toBe(0);
  });
});

describe('offline packs', () => {
  test.each([
    ['succeeds', async () => ({ locales: ['de-DE', 'en-US'], installedLocales: ['en-US'] }), ['en-US']],
    ['fails', () => Promise.reject(new Error('error_14')), []],
  ])('reports the support when the locale query %s', async (_outcome, getSupportedLocales, offlineLocales) => {
    mockRecognizer(34, { isRecognitionAvailable: () => true, getSupportedLocales });

    expect(await createAndroidSpeechRecognizer().getSupport()).toEqual({ isInstalled: true, offlineLocales });
  });

  test('reports no pack when the locale query has not settled after 3 s', async () => {
    jest.useFakeTimers();
    mockRecognizer(34, { isRecognitionAvailable: () => true, getSupportedLocales: () => new Promise(() => {}) });
    const onSupport = jest.fn();

    void createAndroidSpeechRecognizer().getSupport().then(onSupport);
    await jest.advanceTimersByTimeAsync(3_000);

    expect(onSupport).toHaveBeenCalledWith({ isInstalled: true, offlineLocales: [] });
  });

  test('downloads a pack through the on-device recognizer', async () => {
    const nativeModule = mockRecognizer(33, {
      supportsOnDeviceRecognition: () => true,
      androidTriggerOfflineModelDownload: jest.fn(),
    });

    await createAndroidSpeechRecognizer().downloadOfflinePack('de-DE');

    expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
  });

  test.each([
    [32, true],
    [34, false],
  ])('opens the voice input settings at API level %i with on-device support %s', async (apiLevel, isSupported) => {
    mockRecognizer(apiLevel, { supportsOnDeviceRecognition: () => isSupported });
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockClear();

    await createAndroidSpeechRecognizer().downloadOfflinePack('de-DE');

    expect(sendIntent).toHaveBeenCalledWith('android.settings.VOICE_INPUT_SETTINGS');
  });
});
