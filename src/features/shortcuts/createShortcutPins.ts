import { uniq, xor } from 'es-toolkit/array';
import pLimit from 'p-limit';

import type { ShortcutHost, ShortcutKey } from '../../platform/ShortcutHost';
import type { ButtonService } from '../buttons/createButtonService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import { runStoreEffect } from '../state/runStoreEffect';

import { listShortcutKeys } from './listShortcutKeys';

interface ShortcutPins {
  /** Keeps the app shortcut of every stored button pinned, whether it was assigned, imported or restored. */
  startPinning: () => void;
  /** Never rejects, and has no effect without the home role. */
  pinStoredShortcuts: () => Promise<void>;
}

export interface PinDependencies {
  shortcutHost: ShortcutHost;
  buttons: ButtonService;
  errors: ErrorReporter;
  permissions: PermissionService;
}

function listShortcutIds(keys: readonly ShortcutKey[], packageName: string): string[] {
  return uniq(keys.filter((key) => key.packageName === packageName).map((key) => key.shortcutId));
}

export function createShortcutPins({ shortcutHost, buttons, errors, permissions }: PinDependencies): ShortcutPins {
  const runInOrder = pLimit(1);

  function listStoredKeys(): ShortcutKey[] {
    return listShortcutKeys(buttons.store.getState().buttons);
  }

  async function writePins(getNextKeys: (pinnedKeys: ShortcutKey[]) => ShortcutKey[]): Promise<void> {
    const pinnedKeys = await shortcutHost.listPinnedShortcuts();
    const nextKeys = getNextKeys(pinnedKeys);
    for (const packageName of uniq([...pinnedKeys, ...nextKeys].map((key) => key.packageName))) {
      const shortcutIds = listShortcutIds(nextKeys, packageName);
      if (xor(shortcutIds, listShortcutIds(pinnedKeys, packageName)).length > 0) {
        await errors.runGuarded(() => shortcutHost.setPinnedShortcuts(packageName, shortcutIds));
      }
    }
  }

  async function updatePins(getNextKeys: (pinnedKeys: ShortcutKey[]) => ShortcutKey[]): Promise<void> {
    if (permissions.isGranted('homeRole')) {
      await errors.runGuarded(() => runInOrder(writePins, getNextKeys));
    }
  }

  function pinStoredShortcuts(): Promise<void> {
    return updatePins((pinnedKeys) => [...pinnedKeys, ...listStoredKeys()]);
  }

  function startPinning(): void {
    // Android deletes an unpinned shortcut that its app no longer publishes, so those that an undo needs stay pinned.
    if (!buttons.mayHaveUnreadableButtons()) {
      void updatePins(() => listShortcutKeys(buttons.listReferencedButtons()));
    }
    runStoreEffect(
      [buttons.store, permissions.store],
      () => (permissions.isGranted('homeRole') ? listStoredKeys() : []),
      (storedKeys) => {
        if (storedKeys.length > 0) {
          void pinStoredShortcuts();
        }
      },
    );
  }

  return { startPinning, pinStoredShortcuts };
}
