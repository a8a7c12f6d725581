import type { Scheduler } from '../../platform/Scheduler';
import type { Button } from '../buttons/Button';
import type { ActionType } from '../buttons/ButtonAction';
import { isDisplayType } from '../displays/DisplayType';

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
  'widget',
  'voiceCommand',
];

/** Each method records a tap, and returns false if it is the second tap that a road bump causes. */
interface DoubleTapFilter {
  acceptPress: (button: Button) => boolean;
  acceptCockpitClose: () => boolean;
}

export function createDoubleTapFilter(scheduler: Scheduler): DoubleTapFilter {
  const pressedAtMsByButtonId = new Map<string, number>();
  let cockpitOpenedAtMs: number | undefined;
  let cockpitClosedAtMs: number | undefined;

  function isWithinInterval(tappedAtMs: number | undefined): boolean {
    return tappedAtMs !== undefined && scheduler.getElapsedMs() - tappedAtMs < DOUBLE_TAP_INTERVAL_MS;
  }

  function acceptPress({ id, action }: Button): boolean {
    // Once the Cockpit has closed, the second tap hits whichever button is under the finger.
    if (isWithinInterval(cockpitClosedAtMs) || isWithinInterval(pressedAtMsByButtonId.get(id))) {
      return false;
    }
    if (SINGLE_PRESS_TYPES.includes(action.type)) {
      pressedAtMsByButtonId.set(id, scheduler.getElapsedMs());
    } else if (isDisplayType(action.type)) {
      cockpitOpenedAtMs = scheduler.getElapsedMs();
    }
    return true;
  }

  function acceptCockpitClose(): boolean {
    if (isWithinInterval(cockpitOpenedAtMs)) {
      return false;
    }
    cockpitClosedAtMs = scheduler.getElapsedMs();
    return true;
  }

  return { acceptPress, acceptCockpitClose };
}
