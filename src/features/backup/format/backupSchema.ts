import { type } from 'arktype';

import { MAX_BUTTONS_PER_PAGE, MAX_PAGE_COUNT } from '../../settings/Settings';
import { parseHexColor } from '../../theme/parseHexColor';

import { BACKUP_FORMAT, BACKUP_VERSION } from './Backup';
import { buttonSchema } from './buttonSchema';
import { settingsSchema } from './settingsSchema';

const hexColorSchema = type.string.pipe((text, context) => parseHexColor(text) ?? context.error('a hex color'));

const themeColorsSchema = type({
  background: hexColorSchema,
  button: hexColorSchema,
  label: hexColorSchema,
  topBar: hexColorSchema,
  cockpitValue: hexColorSchema,
  badge: hexColorSchema,
});

/** The fields that every version of the format has. */
export const headerSchema = type({ format: type.unit(BACKUP_FORMAT), 'version?': 'unknown' });

/** Its output has no undeclared key at any depth, so such a key never reaches the database. */
export const backupSchema = type({
  format: type.unit(BACKUP_FORMAT),
  version: type.unit(BACKUP_VERSION),
  exportedAt: type.string.matching(/^\d{4}-\d{2}-\d{2}/).narrow((text) => !Number.isNaN(Date.parse(text))),
  settings: settingsSchema,
  colors: { day: themeColorsSchema, night: themeColorsSchema },
  buttons: buttonSchema.array().atMostLength(MAX_PAGE_COUNT * MAX_BUTTONS_PER_PAGE),
}).onDeepUndeclaredKey('delete');
