import type { Scheduler } from '../../platform/Scheduler';
import type { Button } from '../buttons/Button';
import type { ActionType } from '../buttons/ButtonAction';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The actions that a second press would undo or start twice. Volume and track keys are repeated on purpose. */
const SINGLE_PRESS_TYPES: readonly ActionType[] = [
  'playPause',
  'nowPlaying',
  'mute',
  'speaker',
  'themeToggle',
  'dial',
  'appShortcut',
  'intentShortcut',
  'destination',
  'voiceCommand',
];

/** Returns a function that records a press and returns false if it is the second tap that a road bump causes. */
export function createDoubleTapFilter(scheduler: Scheduler): (button: Button) => boolean {
  const acceptedAtMsByButtonId = new Map<string, number>();

  return ({ id, action }) => {
    if (!SINGLE_PRESS_TYPES.includes(action.type)) {
      return true;
    }
    const nowMs = scheduler.getElapsedMs();
    if (nowMs - (acceptedAtMsByButtonId.get(id) ?? -Infinity) < DOUBLE_TAP_INTERVAL_MS) {
      return false;
    }
    acceptedAtMsByButtonId.set(id, nowMs);
    return true;
  };
}
