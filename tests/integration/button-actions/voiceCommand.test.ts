import { startWithButton } from './startWithButton';

describe('the voice command button', () => {
  test("starts the phone's voice assistant", async () => {
    const { platform, pressButton } = await startWithButton({ type: 'voiceCommand' });

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Voice assistant');
  });

  test('shows a notice when none is installed', async () => {
    const { platform, pressButton, getNoticeCode } = await startWithButton({ type: 'voiceCommand' });
    platform.intentLauncher.store.setState({ hasVoiceAssistant: false });

    await pressButton();

    expect(getNoticeCode()).toBe('voiceCommandMissing');
  });
});
