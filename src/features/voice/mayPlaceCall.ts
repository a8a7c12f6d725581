import type { ButtonAction } from '../buttons/ButtonAction';

/** A launcher cannot read the intent of an app shortcut, so only its package tells that it may be a direct dial. */
const PHONE_APP_PACKAGE = /\.(contacts|dialer)$/;

export function mayPlaceCall(action: ButtonAction): boolean {
  switch (action.type) {
    case 'dial':
      return true;
    case 'appShortcut':
      return PHONE_APP_PACKAGE.test(action.packageName);
    case 'intentShortcut':
      return action.intentUri.includes('action=android.intent.action.CALL');
    default:
      return false;
  }
}
