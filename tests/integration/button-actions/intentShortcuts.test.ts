import { startWithButton } from './startWithButton';

const INTENT_URI = 'intent:#Intent;package=com.example.music;end';
const CALL_INTENT = { action: 'android.intent.action.CALL', dataScheme: 'tel' };

async function pressIntentButton(intentOverrides) {
  const context = await startWithButton(
    { type: 'intentShortcut', name: 'Road trip', packageName: 'com.example.music', intentUri: INTENT_URI },
    { permissions: { placeCalls: 'granted' } },
  );
  context.platform.intentLauncher.defineIntent(INTENT_URI, intentOverrides);
  await context.pressButton();
  return context;
}

test('starts the intent without its grant flags', async () => {
  const { platform } = await pressIntentButton({ flags: 0x0400_0003 });

  expect(platform.intentLauncher.getStartedIntents()).toEqual([{ intentUri: INTENT_URI, flags: 0x0400_0000 }]);
});

test('blocks an unsafe intent with a notice', async () => {
  const { platform, getNoticeCode } = await pressIntentButton({ dataScheme: 'file' });

  expect(platform.intentLauncher.getStartedIntents()).toEqual([]);
  expect(getNoticeCode()).toBe('shortcutUnsafe');
});

test('shows a notice when the app no longer has the activity', async () => {
  const { getNoticeCode } = await pressIntentButton({ activities: [] });

  expect(getNoticeCode()).toBe('shortcutMissing');
});

test('turns a call intent into a direct dial', async () => {
  const { platform } = await pressIntentButton({ ...CALL_INTENT, dataSchemeSpecificPart: '030 23125000' });

  expect(platform.dialer.getPlacedCalls()).toEqual([{ phoneNumber: '030 23125000', isSpeakerOn: true }]);
});

test('only opens the dialer for a call intent with a service code', async () => {
  const { platform } = await pressIntentButton({ ...CALL_INTENT, dataSchemeSpecificPart: '*#21#' });

  expect(platform.appLifecycle.getOtherAppName()).toBe('Dialer: *#21#');
});
