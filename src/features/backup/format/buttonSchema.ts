import { type } from 'arktype';

import { MAX_IMAGE_BASE64_LENGTH } from '../../../platform/ImageStore';
import { SIMPLE_ACTION_TYPES, type SimpleActionType } from '../../buttons/ButtonAction';
import { getLabelLength, MAX_LABEL_LENGTH } from '../../buttons/buttonLabel';
import { ICON_NAMES } from '../../buttons/IconName';
import { parseDestination } from '../../destinations/parseDestination';
import { isPhoneNumber } from '../../dial/phoneNumbers';
import { MAX_BUTTONS_PER_PAGE, MAX_PAGE_COUNT } from '../../settings/Settings';
import { isPackageName, isText } from '../../storage/textGuards';

import type { BackupAction, BackupImage } from './Backup';
import { formatOverridesSchema } from './settingsSchema';

type TargetAction = Exclude<BackupAction, { type: SimpleActionType }>;

const textSchema = type.string.narrow(isText);
const packageNameSchema = type.string.narrow(isPackageName);

const TARGET_ACTION_SCHEMAS = {
  app: type({ type: '"app"', name: textSchema, packageName: packageNameSchema }),
  appShortcut: type({
    type: '"appShortcut"',
    name: textSchema,
    packageName: packageNameSchema,
    shortcutId: textSchema,
  }),
  // `classifyIntent` checks `intentUri` at each press, because its result depends on the installed apps.
  intentShortcut: type({
    type: '"intentShortcut"',
    name: textSchema,
    packageName: packageNameSchema,
    intentUri: 'string',
  }),
  dial: type({ type: '"dial"', name: textSchema, phoneNumber: textSchema.narrow(isPhoneNumber) }),
  destination: type({
    type: '"destination"',
    name: textSchema,
    destination: textSchema.narrow((text) => parseDestination(text) !== null),
  }),
  widget: type({ type: '"widget"', name: textSchema, provider: textSchema.matching(/^[A-Za-z][\w.]*\/[^/]+$/) }),
} satisfies { [Action in TargetAction as Action['type']]: { infer: Action } };

const IMAGE_SCHEMAS = {
  default: type({ kind: '"default"' }),
  icon: type({ kind: '"icon"', iconName: type.enumerated(...ICON_NAMES) }),
  gallery: type({
    kind: '"gallery"',
    base64: type.string.atMostLength(MAX_IMAGE_BASE64_LENGTH).matching(/^[A-Za-z\d+/]+={0,2}$/),
  }),
} satisfies { [Image in BackupImage as Image['kind']]: { infer: Image } };

export const positionSchema = type({
  pageIndex: type('number.integer >= 0').lessThan(MAX_PAGE_COUNT),
  slotIndex: type('number.integer >= 0').lessThan(MAX_BUTTONS_PER_PAGE),
});

export const buttonSchema = positionSchema.merge({
  action: type.or({ type: type.enumerated(...SIMPLE_ACTION_TYPES) }, ...Object.values(TARGET_ACTION_SCHEMAS)),
  label: textSchema.narrow((label) => getLabelLength(label) <= MAX_LABEL_LENGTH).or('null'),
  image: type.or(...Object.values(IMAGE_SCHEMAS)),
  formatOverrides: formatOverridesSchema,
});
