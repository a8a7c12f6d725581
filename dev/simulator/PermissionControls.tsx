import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PERMISSION_NAMES, type PermissionStatus } from '../../src/platform/Permissions';
import type { FakePlatform } from '../fakes/createFakePlatform';

const STATUSES: PermissionStatus[] = ['granted', 'denied', 'blocked', 'approximate', 'unsupported', 'undeclared'];

export function PermissionControls({ platform }: { platform: FakePlatform }): ReactNode {
  const statuses = useStore(platform.permissions.store);

  return (
    <details>
      <summary>Permissions</summary>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          {name}
          <select
            value={statuses[name] ?? 'denied'}
            onChange={(event) => platform.permissions.setStatus(name, event.target.value as PermissionStatus)}
          >
            {STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
    </details>
  );
}
