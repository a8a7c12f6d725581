import { colord } from 'colord';

/** Converts 3 or 6 hex digits, in either case and with an optional `#`, to `#RRGGBB`. Returns null for other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
