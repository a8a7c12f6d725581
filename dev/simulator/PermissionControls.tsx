import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PERMISSION_NAMES, type PermissionStatus } from '../../src/platform/Permissions';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { SelectField } from './SelectField';

const STATUSES: PermissionStatus[] = ['granted', 'denied', 'blocked', 'approximate', 'unsupported', 'undeclared'];
const STATUS_OPTIONS = STATUSES.map((status) => ({ value: status, label: status }));

export function PermissionControls({ platform }: { platform: FakePlatform }): ReactNode {
  const statuses = useStore(platform.permissions.store);

  return (
    <details>
      <summary>Permissions</summary>
      {PERMISSION_NAMES.map((name) => (
        <SelectField
          key={name}
          label={name}
          value={statuses[name] ?? 'denied'}
          options={STATUS_OPTIONS}
          onChange={(status) => platform.permissions.setStatus(name, status)}
        />
      ))}
    </details>
  );
}
