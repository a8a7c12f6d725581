import { type } from 'arktype';
import { attempt } from 'es-toolkit/util';

import type { SlotPosition } from '../../buttons/Button';
import { isSamePosition } from '../../buttons/buttonLayout';
import { findPageOverWidgetLimit } from '../../buttons/widgetLimit';

import { BACKUP_VERSION, type Backup, type BackupButton, type BackupProblem, type FieldProblem } from './Backup';
import { backupSchema, headerSchema } from './backupSchema';
import { positionSchema } from './buttonSchema';

type ParseResult = { kind: 'valid'; backup: Backup } | { kind: 'invalid'; problem: BackupProblem };

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

function getPosition({ pageIndex, slotIndex }: SlotPosition): SlotPosition {
  return { pageIndex, slotIndex };
}

function createFieldProblem(content: object, [firstError]: type.errors): FieldProblem {
  const path = Array.from(firstError?.path ?? [], String);
  const buttons: unknown[] = 'buttons' in content && Array.isArray(content.buttons) ? content.buttons : [];
  const button = path[0] === 'buttons' ? buttons[Number(path[1])] : null;
  return { code: 'invalidField', path, position: positionSchema.allows(button) ? getPosition(button) : null };
}

function findLayoutProblem(buttons: BackupButton[]): BackupProblem | null {
  const duplicateButton = buttons.find((button) =>
    buttons.some((other) => other !== button && isSamePosition(other, button)),
  );
  if (duplicateButton) {
    return { code: 'duplicateSlot', position: getPosition(duplicateButton) };
  }
  const pageIndex = findPageOverWidgetLimit(buttons);
  return pageIndex === null ? null : { code: 'tooManyWidgets', pageIndex };
}

/** Validates everything except the images' pixels, which are decoded when they are written. */
export function parseBackup(text: string): ParseResult {
  const [syntaxError, content] = attempt((): unknown => JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, '')));
  if (syntaxError) {
    return { kind: 'invalid', problem: { code: 'notJson' } };
  }
  if (!headerSchema.allows(content)) {
    return { kind: 'invalid', problem: { code: 'notBackup' } };
  }
  if (typeof content.version === 'number' && content.version > BACKUP_VERSION) {
    return { kind: 'invalid', problem: { code: 'newerVersion' } };
  }
  const backup = backupSchema(content);
  if (backup instanceof type.errors) {
    return { kind: 'invalid', problem: createFieldProblem(content, backup) };
  }
  const problem = findLayoutProblem(backup.buttons);
  return problem ? { kind: 'invalid', problem } : { kind: 'valid', backup };
}
