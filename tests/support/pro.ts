import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { PLAYER_PROVIDER } from '../../dev/fakes/createFakeWidgetHost';
import type { Button } from '../../src/features/buttons/Button';
import { isWidgetButton } from '../../src/features/widgets/WidgetButton';
import type { StorePurchase } from '../../src/platform/Billing';

import { createButton } from './createButton';
import { createTestPlatform } from './createTestPlatform';
import { advanceTime, renderApp } from './renderApp';
import { startTestServices, type TestSetup } from './startTestServices';

/** From the Dock's appearance to the purchase check. */
export const CHECK_DELAY_MS = 500;

export const PRO_PURCHASE: StorePurchase = {
  productId: 'pro_unlock',
  purchaseToken: 'token',
  state: 'purchased',
  isAcknowledged: true,
};

export function createWidget(widgetId: number | null, overrides: Partial<Button> = {}, provider = PLAYER_PROVIDER) {
  return createButton({ type: 'widget', name: provider.name, provider: provider.componentName, widgetId }, overrides);
}

/** Returns a phone whose account owns Pro, and on which the widgets among `buttons` are bound. */
export async function createProPlatform(buttons: Button[] = []) {
  const platform = await createTestPlatform();
  const actions = buttons.filter(isWidgetButton).map((button) => button.action);
  const bindings = actions.filter(({ widgetId }) => widgetId).map(({ widgetId, provider }) => [widgetId, provider]);
  platform.permissions.setStatus('location', 'granted');
  platform.billing.store.setState({ purchases: [PRO_PURCHASE] });
  platform.widgetHost.store.setState({ bindings: Object.fromEntries(bindings) });
  return platform;
}

/** Starts the services with the Dock in front, and waits for the first purchase check. */
export async function startCheckedServices(setup: TestSetup = {}) {
  const { platform, services } = await startTestServices(setup);
  services.navigation.setScreenKind('dock');
  await jest.advanceTimersByTimeAsync(CHECK_DELAY_MS);

  return {
    platform,
    services,
    getProStatus: () => services.pro.store.getState().status,
    getNoticeCode: () => services.notices.store.getState().notice?.code,
  };
}

export async function startProServices(setup: TestSetup = {}) {
  return startCheckedServices({ platform: await createProPlatform(setup.buttons), ...setup });
}

export async function renderProApp(setup: TestSetup = {}) {
  const app = await renderApp({ platform: await createProPlatform(setup.buttons), ...setup });
  await advanceTime(CHECK_DELAY_MS);
  return app;
}

/** Leaves the app, returns to it, and waits for the purchase check. */
export async function reopenApp({ appLifecycle }: FakePlatform) {
  appLifecycle.showOtherApp('Maps');
  appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(0);
}
