import type { IntentDescription, IntentLauncher } from '../../platform/IntentLauncher';
import { classifyIntent } from '../shortcuts/classifyIntent';

import type { BackupAction } from './format/Backup';

const WEBSITE_HOST_PATTERN = /^https?:\/*([^/?]+)/i;

/** The phone number that a button dials, or the host of the website that it opens. */
export interface Target {
  kind: 'phoneNumber' | 'website';
  address: string;
}

function findIntentTarget(intent: IntentDescription): Target | null {
  const classification = classifyIntent(intent);
  if (classification.kind === 'dial') {
    return { kind: 'phoneNumber', address: classification.phoneNumber };
  }
  const host = WEBSITE_HOST_PATTERN.exec([intent.dataScheme, intent.dataSchemeSpecificPart].join(':'))?.[1];
  return host ? { kind: 'website', address: host } : null;
}

export async function findTarget(action: BackupAction, intentLauncher: IntentLauncher): Promise<Target | null> {
  if (action.type === 'intentShortcut') {
    const intent = await intentLauncher.describeIntent(action.intentUri);
    return intent && findIntentTarget(intent);
  }
  return action.type === 'dial' ? { kind: 'phoneNumber', address: action.phoneNumber } : null;
}
