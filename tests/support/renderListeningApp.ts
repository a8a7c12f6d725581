import { renderApp } from './renderApp';
import type { TestSetup } from './startTestServices';
import { swipeDown } from './voiceActions';

/** Renders the app and starts voice control with a swipe. */
export async function renderListeningApp(setup: TestSetup = {}) {
  const app = await renderApp(setup);
  await swipeDown();
  return app;
}
