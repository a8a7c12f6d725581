import type { SqlRow, SqlStatement } from '../../platform/SqlDriver';

import type { Settings } from './Settings';

export const SELECT_SETTINGS: SqlStatement = { sql: 'SELECT values_json FROM settings' };

/** The result lacks any setting that was added to the app after the row was written. */
export function parseSettingsRow(row: SqlRow): Partial<Settings> {
  return JSON.parse(String(row.values_json)) as Partial<Settings>;
}

export function buildSaveSettingsStatement(settings: Settings): SqlStatement {
  return { sql: 'REPLACE INTO settings (id, values_json) VALUES (1, ?)', parameters: [JSON.stringify(settings)] };
}
