import type { ButtonAction } from '../buttons/ButtonAction';
import { parseDestination } from '../destinations/parseDestination';
import { isPhoneNumber } from '../dial/phoneNumbers';

/** Returns `action` with `target` as its phone number or destination. A `name` equal to the old target changes too. */
export function replaceTarget(action: ButtonAction, target: string): ButtonAction {
  if (action.type === 'dial') {
    return { ...action, phoneNumber: target, name: action.name === action.phoneNumber ? target : action.name };
  }
  if (action.type === 'destination') {
    return { ...action, destination: target, name: action.name === action.destination ? target : action.name };
  }
  return action;
}

export function hasInvalidTarget(action: ButtonAction): boolean {
  return (
    (action.type === 'dial' && !isPhoneNumber(action.phoneNumber)) ||
    (action.type === 'destination' && parseDestination(action.destination) === null)
  );
}
