import { mockNativeModule } from '../../../tests/support/mockNativeModule';

import { createAndroidSpeechSynthesizer } from './createAndroidSpeechSynthesizer';

jest.mock('expo', () => jest.requireActual('../../../tests/support/mockNativeModule'));

test("passes the text and its language in the module's order", async () => {
  const nativeModule = mockNativeModule('CarDockSpeechOutput', { speakText: jest.fn() });

  await createAndroidSpeechSynthesizer().speakText('Büro wird angerufen', 'de');

  expect(nativeModule.speakText).toHaveBeenCalledWith('Büro wird angerufen', 'de');
});
