/** The statements at index N migrate the schema from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      values_json TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE buttons (
      id TEXT PRIMARY KEY,
      page_index INTEGER NOT NULL CHECK (page_index BETWEEN 0 AND 7),
      slot_index INTEGER NOT NULL CHECK (slot_index BETWEEN 0 AND 15),
      action_json TEXT NOT NULL,
      label TEXT,
      image_json TEXT NOT NULL,
      format_overrides_json TEXT NOT NULL,
      updated_at_ms INTEGER NOT NULL,
      UNIQUE (page_index, slot_index)
    ) STRICT`,
    `CREATE TABLE theme_colors (
      theme_name TEXT NOT NULL,
      element TEXT NOT NULL,
      hex_color TEXT NOT NULL,
      PRIMARY KEY (theme_name, element)
    ) STRICT`,
    `CREATE TABLE device_values (
      key TEXT PRIMARY KEY,
      value_json TEXT NOT NULL
    ) STRICT`,
  ],
];
