import type { ButtonAction } from '../buttons/ButtonAction';

/** A launcher cannot read the intent of an app shortcut, so only its package name indicates a direct dial. */
const PHONE_APP_PACKAGE_PATTERN = /\.(contacts|dialer)$/;

export function mayPlaceCall(action: ButtonAction): boolean {
  switch (action.type) {
    case 'dial':
      return true;
    case 'appShortcut':
      return PHONE_APP_PACKAGE_PATTERN.test(action.packageName);
    case 'intentShortcut':
      return action.intentUri.includes('action=android.intent.action.CALL');
    default:
      return false;
  }
}
