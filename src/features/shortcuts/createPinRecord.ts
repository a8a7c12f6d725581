import { xor } from 'es-toolkit/array';
import { isString } from 'es-toolkit/predicate';

import type { ButtonService } from '../buttons/createButtonService';
import type { PermissionService } from '../permissions/createPermissionService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { isArrayOf } from '../storage/typeGuards';

import { formatShortcutKey } from './createShortcutIcons';
import { listShortcutKeys } from './listShortcutKeys';

/**
 * Records which shortcuts were in use, and therefore pinned, while this app had the home role. Android lists no pins
 * without the role, so only this record distinguishes a working shortcut from an imported one that needs the role.
 */
export interface PinRecord {
  /** Results of `formatShortcutKey`. */
  store: ReadonlyStore<string[]>;
  loadState: () => Promise<void>;
  startService: () => void;
}

interface Dependencies {
  buttons: ButtonService;
  permissions: PermissionService;
  storage: StorageService;
}

export function createPinRecord({ buttons, permissions, storage }: Dependencies): PinRecord {
  const record = createDeviceValue(storage, 'shortcutPinIds', [], isArrayOf(isString));

  /** Returns null without the home role. */
  function listCurrentPinIds(): string[] | null {
    if (!permissions.isGranted('homeRole')) {
      return null;
    }
    return listShortcutKeys(buttons.listReferencedButtons()).map(formatShortcutKey);
  }

  function savePinIds(pinIds: string[] | null): undefined {
    void storage.commitWrite(() =>
      pinIds && xor(pinIds, record.store.getState()).length > 0 ? record.prepareWrite(pinIds) : null,
    );
  }

  function startService(): void {
    runStoreEffect([buttons.store, buttons.retentionStore, permissions.store], listCurrentPinIds, savePinIds);
  }

  return { store: record.store, loadState: record.loadValue, startService };
}
