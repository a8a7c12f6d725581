import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MAX_BACKUP_SIZE_MB, type BackupProblem, type FieldProblem } from '../../features/backup/format/Backup';
import type { SlotPosition } from '../../features/buttons/Button';
import { MAX_WIDGETS_PER_PAGE } from '../../features/buttons/widgetLimit';

import { listFieldTitles } from './fieldTitles';

function getSlotName({ pageIndex, slotIndex }: SlotPosition, i18n: I18n): string {
  const pageNumber = pageIndex + 1;
  const slotNumber = slotIndex + 1;
  return i18n.t(msg`button ${slotNumber} on page ${pageNumber}`);
}

function getFieldMessage({ path, position }: FieldProblem, i18n: I18n): MessageDescriptor {
  const fieldPath = path.join('.');
  const fieldName = listFieldTitles(path)
    .map((title) => i18n.t(title))
    .join(' › ');
  if (!position) {
    return msg`“${fieldName}” is missing or not valid. Export the backup again, or correct ${fieldPath} in the file.`;
  }
  const slotName = getSlotName(position, i18n);
  return msg`“${fieldName}” of ${slotName} is missing or not valid. Export the backup again, or correct ${fieldPath} in the file.`;
}

/** Returns the cause and what the user can do about it. */
export function getProblemMessage(problem: BackupProblem, i18n: I18n): MessageDescriptor {
  switch (problem.code) {
    case 'tooLarge':
      return msg`The file is larger than ${MAX_BACKUP_SIZE_MB} MB, too large for a backup. Choose another file.`;
    case 'notJson':
      return msg`The file is not JSON: it is damaged, incomplete or another kind of file. Copy the backup again, or choose another file.`;
    case 'notBackup':
      return msg`The file was not exported by Car Dock. Choose another file.`;
    case 'newerVersion':
      return msg`The file was made by a newer version of Car Dock. Update the app, then import it again.`;
    case 'invalidField':
      return getFieldMessage(problem, i18n);
    case 'duplicateSlot': {
      const slotName = getSlotName(problem.position, i18n);
      return msg`The file assigns ${slotName} twice. Export the backup again, or remove one of the two from the file.`;
    }
    case 'damagedImage': {
      const slotName = getSlotName(problem.position, i18n);
      return msg`The image of ${slotName} is damaged. Copy or export the backup again.`;
    }
    case 'tooManyWidgets': {
      const pageNumber = problem.pageIndex + 1;
      return msg`Page ${pageNumber} has more than ${MAX_WIDGETS_PER_PAGE} widgets. Export the backup again, or remove the extra ones from the file.`;
    }
  }
}
