import type { ButtonAction } from '../../../src/features/buttons/ButtonAction';
import { createButton } from '../../support/createButton';
import { startTestServices, type TestSetup } from '../../support/startTestServices';

/** Starts the services with one stored button for `action`, and renders nothing. */
export async function startWithButton(action: ButtonAction, setup: TestSetup = {}) {
  const button = createButton(action);
  const { platform, services } = await startTestServices({ ...setup, buttons: [button] });
  await jest.advanceTimersByTimeAsync(0);
  return {
    platform,
    services,
    pressButton: () => services.buttonActions.pressButton(button),
    getNoticeCode: () => services.notices.store.getState().notice?.code,
  };
}
