import type { PropsWithChildren, ReactNode } from 'react';

import { SetupContent } from './SetupContent';
import { SetupHeader, type SetupHeaderProps } from './SetupHeader';
import { SetupScreenFrame } from './SetupScreenFrame';

/** The standard set-up screen: a title above a scrolling column of sections. */
export function SetupScreen({ title, action, children }: PropsWithChildren<SetupHeaderProps>): ReactNode {
  return (
    <SetupScreenFrame header={<SetupHeader title={title} action={action} />}>
      <SetupContent>{children}</SetupContent>
    </SetupScreenFrame>
  );
}
