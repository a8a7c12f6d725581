import { isPlainObject } from 'es-toolkit/predicate';

import type { SqlRow, SqlStatement } from '../../platform/SqlDriver';

import { pickValidSettings } from './pickValidSettings';
import type { Settings } from './Settings';

export const SELECT_SETTINGS: SqlStatement = { sql: 'SELECT values_json FROM settings' };

/** The result lacks any setting that is invalid, or that was added to the app after the row was written. */
export function parseSettingsRow(row: SqlRow): Partial<Settings> {
  const values: unknown = JSON.parse(String(row.values_json));
  if (!isPlainObject(values)) {
    throw new TypeError('values_json of the settings row must be a JSON object');
  }
  return pickValidSettings(values);
}

export function buildSaveSettingsStatement(settings: Settings): SqlStatement {
  return { sql: 'REPLACE INTO settings (id, values_json) VALUES (1, ?)', parameters: [JSON.stringify(settings)] };
}
