import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { Requirement } from '../../features/diagnostics/requirements';
import type { PermissionStatus } from '../../platform/Permissions';
import { useServices } from '../../services/ServicesContext';
import { RowContent } from '../rows/RowContent';

import { ProblemRow } from './ProblemRow';
import { FEATURE_TITLES, PERMISSION_TITLES, STATUS_LABELS } from './requirementTexts';

const REMEDY_LABELS: Partial<Record<PermissionStatus, MessageDescriptor>> = {
  denied: msg`Allow`,
  blocked: msg`Open settings`,
  approximate: msg`Open settings`,
};

/** Shows a permission, its state, the features that need it, and a button that grants it if it is missing. */
export function RequirementRow({ permissionName, status, features }: Requirement): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  const featureList = features.map((feature) => t(FEATURE_TITLES[feature])).join(', ');
  const remedyLabel = REMEDY_LABELS[status];
  const rowProps = {
    title: t(PERMISSION_TITLES[permissionName]),
    valueText: t(STATUS_LABELS[status]),
    description: t`Needed for: ${featureList}`,
  };

  return status === 'granted' ? (
    <RowContent icon={CircleCheck} {...rowProps} />
  ) : (
    <ProblemRow
      {...rowProps}
      remedyLabel={remedyLabel && t(remedyLabel)}
      onRemedy={() => void permissions.requestPermission(permissionName)}
    />
  );
}
