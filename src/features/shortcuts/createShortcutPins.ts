import { uniq, xor } from 'es-toolkit/array';
import pLimit from 'p-limit';

import type { ShortcutHost, ShortcutKey } from '../../platform/ShortcutHost';
import type { Button } from '../buttons/Button';
import type { ButtonService } from '../buttons/createButtonService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import { runStoreEffect } from '../state/runStoreEffect';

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

function getShortcutKeys(buttons: readonly Button[]): ShortcutKey[] {
  return buttons.flatMap(({ action }) => (action.type === 'appShortcut' ? [action] : []));
}

function getShortcutIds(keys: readonly ShortcutKey[], packageName: string): string[] {
  return uniq(keys.filter((key) => key.packageName === packageName).map((key) => key.shortcutId));
}

export function createShortcutPins({ shortcutHost, buttons, errors, permissions }: PinDependencies): ShortcutPins {
  const enqueueUpdate = pLimit(1);

  function getStoredKeys(): ShortcutKey[] {
    return getShortcutKeys(buttons.store.getState().buttons);
  }

  async function writePins(getNextKeys: (pinnedKeys: ShortcutKey[]) => ShortcutKey[]): Promise<void> {
    const pinnedKeys = await shortcutHost.listPinnedShortcuts();
    const nextKeys = getNextKeys(pinnedKeys);
    for (const packageName of uniq([...pinnedKeys, ...nextKeys].map((key) => key.packageName))) {
      const shortcutIds = getShortcutIds(nextKeys, packageName);
      if (xor(shortcutIds, getShortcutIds(pinnedKeys, packageName)).length > 0) {
        await errors.runGuarded(() => shortcutHost.setPinnedShortcuts(packageName, shortcutIds));
      }
    }
  }

  async function updatePins(getNextKeys: (pinnedKeys: ShortcutKey[]) => ShortcutKey[]): Promise<void> {
    if (permissions.isGranted('homeRole')) {
      await errors.runGuarded(() => enqueueUpdate(writePins, getNextKeys));
    }
  }

  function pinStoredShortcuts(): Promise<void> {
    return updatePins((pinnedKeys) => [...pinnedKeys, ...getStoredKeys()]);
  }

  function startPinning(): void {
    // Android deletes an unpinned shortcut that its app no longer publishes, so those that an undo needs stay pinned.
    const retainedKeys = getShortcutKeys(buttons.retentionStore.getState().buttonLists.flat());
    if (!buttons.mayHaveUnreadableButtons()) {
      void updatePins(() => [...getStoredKeys(), ...retainedKeys]);
    }
    runStoreEffect(
      [buttons.store, permissions.store],
      () => (permissions.isGranted('homeRole') ? getStoredKeys() : []),
      (storedKeys) => {
        if (storedKeys.length > 0) {
          void pinStoredShortcuts();
        }
      },
    );
  }

  return { startPinning, pinStoredShortcuts };
}
