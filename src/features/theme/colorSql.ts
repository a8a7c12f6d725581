import type { SqlRow, SqlStatement } from '../../platform/SqlDriver';

import { COLOR_ELEMENTS, THEME_NAMES, type ColorElement, type ColorsByTheme, type ThemeName } from './ThemeColors';

export const SELECT_COLORS: SqlStatement = { sql: 'SELECT theme_name, element, hex_color FROM theme_colors' };

export interface ColorEntry {
  themeName: ThemeName;
  element: ColorElement;
  hexColor: string;
}

export function parseColorRow(row: SqlRow): ColorEntry {
  const themeName = THEME_NAMES.find((name) => name === row.theme_name);
  const element = COLOR_ELEMENTS.find((name) => name === row.element);
  const hexColor = String(row.hex_color);
  if (!themeName || !element || !/^#[0-9A-F]{6}$/i.test(hexColor)) {
    throw new TypeError(
      `theme_colors row has an invalid theme_name, element or hex_color, received  ${JSON.stringify(row)}`,
    );
  }
  return { themeName, element, hexColor };
}

export function buildSaveColorsStatements(colors: ColorsByTheme): SqlStatement[] {
  return THEME_NAMES.flatMap((themeName) =>
    COLOR_ELEMENTS.map((element) => ({
      sql: 'REPLACE INTO theme_colors (theme_name, element, hex_color) VALUES (?, ?, ?)',
      parameters: [themeName, element, colors[themeName][element]],
    })),
  );
}
