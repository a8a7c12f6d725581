import type { IntentActivity, IntentDescription } from '../../platform/IntentLauncher';

const CALL_ACTIONS: readonly (string | null)[] = [
  'android.intent.action.CALL',
  'android.intent.action.CALL_EMERGENCY',
  'android.intent.action.CALL_PRIVILEGED',
];

const FLAG_ACTIVITY_CLEAR_TASK = 0x0000_8000;
const FLAG_ACTIVITY_CLEAR_TOP = 0x0400_0000;
const FLAG_ACTIVITY_SINGLE_TOP = 0x2000_0000;

/** The flags with which a shortcut reaches a running app. All others, URI grants included, are dropped. */
const ALLOWED_FLAGS = FLAG_ACTIVITY_CLEAR_TASK | FLAG_ACTIVITY_CLEAR_TOP | FLAG_ACTIVITY_SINGLE_TOP;

/** Its activities, such as the app chooser, forward an intent with the identity of the calling app. */
const SYSTEM_PACKAGE_NAME = 'android';

export type IntentClassification =
  | { kind: 'start'; flags: number }
  | { kind: 'dial'; phoneNumber: string }
  | { kind: 'unresolved' }
  | { kind: 'unsafe' };

/** Whether starting `activity` would use a privilege that this app has and an arbitrary app lacks. */
function isPrivileged({ isOwnPackage, packageName, permission }: IntentActivity): boolean {
  return isOwnPackage || packageName === SYSTEM_PACKAGE_NAME || permission !== null;
}

/** `intent` is untrusted, because a backup can contain it. Null stands for a malformed one. */
export function classifyIntent(intent: IntentDescription | null): IntentClassification {
  if (!intent) {
    return { kind: 'unsafe' };
  }
  const { action, activities, dataSchemeSpecificPart, flags, hasOwnProviderData } = intent;
  const scheme = intent.dataScheme?.toLowerCase();

  if (CALL_ACTIONS.includes(action)) {
    return scheme === 'tel' && dataSchemeSpecificPart
      ? { kind: 'dial', phoneNumber: dataSchemeSpecificPart }
      : { kind: 'unsafe' };
  }
  if (scheme === 'file' || hasOwnProviderData || activities.some(isPrivileged)) {
    return { kind: 'unsafe' };
  }
  return activities.some((activity) => activity.isExported)
    ? { kind: 'start', flags: flags & ALLOWED_FLAGS }
    : { kind: 'unresolved' };
}
