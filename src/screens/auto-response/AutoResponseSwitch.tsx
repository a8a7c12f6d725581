import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ProblemRow } from '../../components/requirements/ProblemRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import type { PermissionStatus } from '../../platform/Permissions';

import type { AutoResponseControl } from './useAutoResponse';

interface Props {
  title: string;
  /** What the switch does, or why it cannot work, for each status of its permission. */
  descriptions: Partial<Record<PermissionStatus, string>>;
  control: AutoResponseControl;
  onChange: (isOn: boolean) => void;
}

/** A switch that depends on a permission. It can always be switched off, also after the permission was revoked. */
export function AutoResponseSwitch({ title, descriptions, control, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const { isOn, permissionStatus, requestPermission } = control;
  const canSwitchOn = permissionStatus === 'granted' || permissionStatus === 'denied';
  const isBlocked = permissionStatus === 'blocked';
  const isRevoked = isOn && permissionStatus !== 'granted';

  return (
    <>
      <SwitchRow
        title={title}
        description={descriptions[permissionStatus]}
        value={isOn}
        isDisabled={!isOn && !canSwitchOn}
        onChange={onChange}
      />
      {(isBlocked || isRevoked) && (
        <ProblemRow
          title={t`No permission`}
          description={isRevoked ? t`Paused until you grant the permission.` : undefined}
          remedyLabel={isBlocked ? t`Open settings` : t`Allow`}
          onRemedy={() => void requestPermission()}
        />
      )}
    </>
  );
}
