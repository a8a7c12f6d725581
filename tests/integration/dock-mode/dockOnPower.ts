import { ALL_TRIGGERS, startInBackground } from '../../support/dockMode';
import type { TestSetup } from '../../support/startTestServices';

/** Starts in the background, by default with every trigger on, connects power and advances by `durationMs`. */
export async function dockOnPower(setup: TestSetup = {}, durationMs = 0) {
  const app = await startInBackground({ settings: ALL_TRIGGERS, ...setup });
  await app.setPower(true, durationMs);
  return app;
}
