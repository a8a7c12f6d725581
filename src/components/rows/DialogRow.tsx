import { useState, type ReactNode } from 'react';

import { Dialog } from '../dialogs/Dialog';

import { LinkRow } from './LinkRow';
import type { RowProps } from './RowContent';

interface Props extends RowProps {
  renderContent: (closeDialog: () => void) => ReactNode;
}

/** A row that opens a dialog with the row's title. */
export function DialogRow({ renderContent, ...rowProps }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog(): void {
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={rowProps.title} onDismiss={closeDialog}>
          {renderContent(closeDialog)}
        </Dialog>
      )}
    </>
  );
}
