import type { DockSignals } from '../../platform/DockWatcher';
import type { Settings } from '../settings/Settings';

import { TRIGGERS, type Trigger } from './DockEvent';

export function getEnabledTriggers(settings: Settings): Trigger[] {
  const isEnabled: Record<Trigger, boolean> = {
    power: settings.triggerOnPower,
    bluetooth: settings.triggerBluetoothIds.length > 0,
    magnet: settings.triggerOnMagnet,
  };
  return TRIGGERS.filter((trigger) => isEnabled[trigger]);
}

/** Returns the switched-on triggers whose condition is met. A magnet without a sample stays as it was. */
export function detectTriggers(
  signals: DockSignals,
  settings: Settings,
  presentTriggers: readonly Trigger[],
): Trigger[] {
  const isDetected: Record<Trigger, boolean> = {
    power: signals.isPowerConnected,
    bluetooth: signals.connectedBluetoothIds.some((id) => settings.triggerBluetoothIds.includes(id)),
    magnet: signals.isMagnetAboveThreshold ?? presentTriggers.includes('magnet'),
  };
  return getEnabledTriggers(settings).filter((trigger) => isDetected[trigger]);
}
