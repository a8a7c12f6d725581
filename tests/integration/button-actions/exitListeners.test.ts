import { startWithButton } from './startWithButton';

describe('an exit listener', () => {
  test('runs while the app is still in front', async () => {
    const { platform, services, pressButton } = await startWithButton({ type: 'exit' });
    const listener = jest.fn(platform.appLifecycle.isForeground);
    services.buttonActions.addExitListener(listener);

    await pressButton();

    expect(listener).toHaveReturnedWith(true);
  });

  test('cannot prevent the exit by failing', async () => {
    const { platform, services, pressButton } = await startWithButton({ type: 'exit' });
    services.buttonActions.addExitListener(() => Promise.reject(new Error('Service unavailable')));

    await pressButton();

    expect(platform.appLifecycle.getOtherAppName()).toBe('Previous app');
  });
});
