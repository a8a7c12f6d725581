import { createStore } from 'zustand/vanilla';

import type { ShortcutHost, ShortcutKey } from '../../platform/ShortcutHost';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';

/** By `formatShortcutKey`. Null if no icon is available, undefined until loaded. */
type IconUris = Partial<Record<string, string | null>>;

export interface ShortcutIcons {
  iconStore: ReadonlyStore<IconUris>;
  /** Loads the shortcut's entry of `iconStore` unless it already holds a URI. Never rejects. */
  loadIcon: (key: ShortcutKey) => Promise<void>;
}

interface Dependencies {
  shortcutHost: ShortcutHost;
  errors: ErrorReporter;
}

export function formatShortcutKey({ packageName, shortcutId }: ShortcutKey): string {
  return `${packageName}/${shortcutId}`;
}

export function createShortcutIcons({ shortcutHost, errors }: Dependencies): ShortcutIcons {
  const iconStore = createStore<IconUris>(() => ({}));

  async function loadIcon(key: ShortcutKey): Promise<void> {
    const storeKey = formatShortcutKey(key);
    if (!iconStore.getState()[storeKey]) {
      const iconUri = await errors.runGuarded(() => shortcutHost.getShortcutIconUri(key));
      iconStore.setState({ [storeKey]: iconUri ?? null });
    }
  }

  return { iconStore, loadIcon };
}
