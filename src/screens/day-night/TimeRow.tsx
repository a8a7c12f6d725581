import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { Dialog } from '../../components/dialogs/Dialog';
import { LinkRow } from '../../components/rows/LinkRow';
import type { RowProps } from '../../components/rows/RowContent';
import { formatTimeOfDay } from '../../features/theme/switchHours';
import { useSetting } from '../../services/useSetting';

import { TimePicker } from './TimePicker';

interface Props extends Omit<RowProps, 'valueText'> {
  /** `HH:mm`. */
  timeOfDay: string;
  onChange: (timeOfDay: string) => void;
}

/** A row that shows a time in the user's clock format and opens a dialog to change it. */
export function TimeRow({ timeOfDay, onChange, ...rowProps }: Props): ReactNode {
  const { t } = useLingui();
  const [clockFormat] = useSetting('clockFormat');
  // Null while the dialog is closed.
  const [draftTime, setDraftTime] = useState<string | null>(null);

  function closeDialog(): void {
    setDraftTime(null);
  }

  function saveTime(nextTime: string): void {
    closeDialog();
    onChange(nextTime);
  }

  return (
    <>
      <LinkRow
        {...rowProps}
        valueText={formatTimeOfDay(timeOfDay, clockFormat)}
        onPress={() => setDraftTime(timeOfDay)}
      />
      {draftTime !== null && (
        <Dialog
          title={rowProps.title}
          onDismiss={closeDialog}
          actions={
            <>
              <TextButton variant="plain" label={t`Cancel`} onPress={closeDialog} />
              <TextButton label={t`Save`} onPress={() => saveTime(draftTime)} />
            </>
          }
        >
          <TimePicker timeOfDay={draftTime} clockFormat={clockFormat} onChange={setDraftTime} />
        </Dialog>
      )}
    </>
  );
}
