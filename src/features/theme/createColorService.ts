import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { PendingWrite, StorageService } from '../storage/createStorageService';

import { buildSaveColorsStatements, parseColorRow, SELECT_COLORS, type ColorEntry } from './colorSql';
import { DEFAULT_COLORS, type ColorsByTheme, type ThemeColors, type ThemeName } from './ThemeColors';

/** The user's colours for both themes. */
export interface ColorService {
  store: ReadonlyStore<ColorsByTheme>;
  loadState: () => Promise<void>;
  /** Resolves to whether the write was committed. */
  updateColors: (themeName: ThemeName, changes: Partial<ThemeColors>) => Promise<boolean>;
  /** Prepares replacing all colours as part of a larger transaction. */
  prepareWrite: (colors: ColorsByTheme) => PendingWrite;
}

function applyColorEntry(colors: ColorsByTheme, { themeName, element, hexColor }: ColorEntry): ColorsByTheme {
  return { ...colors, [themeName]: { ...colors[themeName], [element]: hexColor } };
}

export function createColorService({ storage }: { storage: StorageService }): ColorService {
  const store = createStore<ColorsByTheme>(() => DEFAULT_COLORS);

  async function loadState(): Promise<void> {
    const entries = await storage.readRows(SELECT_COLORS, parseColorRow);
    store.setState(entries.reduce(applyColorEntry, DEFAULT_COLORS));
  }

  function prepareWrite(colors: ColorsByTheme): PendingWrite {
    return { statements: buildSaveColorsStatements(colors), onCommit: () => store.setState(colors) };
  }

  function updateColors(themeName: ThemeName, changes: Partial<ThemeColors>): Promise<boolean> {
    return storage.commitWrite(() => {
      const colors = store.getState();
      return prepareWrite({ ...colors, [themeName]: { ...colors[themeName], ...changes } });
    });
  }

  return { store, loadState, updateColors, prepareWrite };
}
