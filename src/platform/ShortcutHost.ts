/** An activity in which the user configures a new shortcut. */
export interface ShortcutProvider {
  name: string;
  appName: string;
  packageName: string;
  className: string;
}

export interface ShortcutKey {
  packageName: string;
  shortcutId: string;
}

/** A predefined shortcut that an app publishes. */
export interface AppShortcut extends ShortcutKey {
  name: string;
  appName: string;
}

export type ProviderResult =
  | { kind: 'canceled' }
  // The provider returned nothing, or a shortcut that only the home app can accept.
  | { kind: 'unusable' }
  | { kind: 'pinned'; name: string | null; packageName: string; shortcutId: string }
  | { kind: 'intent'; name: string | null; intentUri: string };

export interface ShortcutHost {
  listProviders: () => Promise<ShortcutProvider[]>;
  /** Resolves when the provider's activity finishes. */
  runProvider: (provider: ShortcutProvider) => Promise<ProviderResult>;
  /** Empty without the home role. */
  listAppShortcuts: () => Promise<AppShortcut[]>;
  /** Null if the shortcut has no icon. Without the home role, only an icon that was loaded earlier is available. */
  getShortcutIconUri: (key: ShortcutKey) => Promise<string | null>;
  /** The shortcuts that this app has pinned. Empty without the home role. */
  listPinnedShortcuts: () => Promise<ShortcutKey[]>;
  /**
   * Replaces the package's pinned shortcuts, and ignores unknown ids. Needs the home role. A pinned shortcut keeps
   * working after its app has withdrawn it and after this app has lost the role.
   */
  setPinnedShortcuts: (packageName: string, shortcutIds: string[]) => Promise<void>;
  /** Returns false if the shortcut is missing or disabled, or if it is not pinned and this app lacks the home role. */
  startAppShortcut: (key: ShortcutKey) => Promise<boolean>;
  /** Also finds a provider's package that has no launcher activity. */
  isPackageInstalled: (packageName: string) => Promise<boolean>;
}
