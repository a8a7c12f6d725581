import type { SqlRow, SqlStatement } from '../../platform/SqlDriver';
import { pickValidSettings } from '../settings/pickValidSettings';

import { isButtonImage, type Button } from './Button';
import { isButtonAction } from './ButtonAction';

export const SELECT_BUTTONS: SqlStatement = { sql: 'SELECT * FROM buttons' };

function parseJsonObject(row: SqlRow, columnName: string): Record<string, unknown> {
  const value: unknown = JSON.parse(String(row[columnName]));
  if (typeof value !== 'object' || value === null) {
    throw new TypeError(
      `${columnName} of button ${String(row.id)} must be a JSON object, received ${JSON.stringify(value)}`,
    );
  }
  return value as Record<string, unknown>;
}

/** Throws if the row is damaged or its action type is unknown. An unknown image becomes the default one. */
export function parseButtonRow(row: SqlRow): Button {
  const action = parseJsonObject(row, 'action_json');
  if (!isButtonAction(action)) {
    throw new TypeError(
      `action_json of button ${String(row.id)} has an unknown type or lacks a required field, received type ${JSON.stringify(action.type)}`,
    );
  }
  const image = parseJsonObject(row, 'image_json');
  return {
    id: String(row.id),
    pageIndex: Number(row.page_index),
    slotIndex: Number(row.slot_index),
    action,
    label: typeof row.label === 'string' ? row.label : null,
    image: isButtonImage(image) ? image : { kind: 'default' },
    formatOverrides: pickValidSettings(parseJsonObject(row, 'format_overrides_json')),
    updatedAtMs: Number(row.updated_at_ms),
  };
}

function buildDeleteStatement(button: Button): SqlStatement {
  return { sql: 'DELETE FROM buttons WHERE id = ?', parameters: [button.id] };
}

/** Uses REPLACE because an unreadable row may occupy a slot that the user sees as empty. */
function buildSaveStatement(button: Button): SqlStatement {
  return {
    sql: `REPLACE INTO buttons
      (id, page_index, slot_index, action_json, label, image_json, format_overrides_json, updated_at_ms)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      button.id,
      button.pageIndex,
      button.slotIndex,
      JSON.stringify(button.action),
      button.label,
      JSON.stringify(button.image),
      JSON.stringify(button.formatOverrides),
      button.updatedAtMs,
    ],
  };
}

/** Returns the statements that turn the rows of `previousButtons` into those of `nextButtons`, compared by identity. */
export function buildButtonChangeStatements(
  previousButtons: readonly Button[],
  nextButtons: readonly Button[],
): SqlStatement[] {
  const removedButtons = previousButtons.filter((button) => !nextButtons.includes(button));
  const addedButtons = nextButtons.filter((button) => !previousButtons.includes(button));
  return [...removedButtons.map(buildDeleteStatement), ...addedButtons.map(buildSaveStatement)];
}
