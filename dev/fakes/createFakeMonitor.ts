import type { Monitor, MonitorEventName } from '../../src/platform/Monitor';

export interface FakeMonitor extends Monitor {
  capturedErrors: unknown[];
  loggedEvents: { name: MonitorEventName; reasonCode: string }[];
}

export function createFakeMonitor(): FakeMonitor {
  const capturedErrors: FakeMonitor['capturedErrors'] = [];
  const loggedEvents: FakeMonitor['loggedEvents'] = [];
  return {
    capturedErrors,
    loggedEvents,
    captureError: (error) => capturedErrors.push(error),
    logEvent: (name, reasonCode) => loggedEvents.push({ name, reasonCode }),
  };
}
