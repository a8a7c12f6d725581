import { isString } from 'es-toolkit/predicate';

/** The limit of text fields and of backup files. Far above any real name or address. */
export const MAX_TEXT_LENGTH = 10_000;

/** Android demands a dot in every package name but its own. That also excludes `Object.prototype` keys. */
const PACKAGE_NAME_PATTERN = /^(android|[A-Za-z]\w*\.[\w.]+)$/;

export function isText(value: unknown): value is string {
  return isString(value) && value.length <= MAX_TEXT_LENGTH;
}

export function isPackageName(value: unknown): value is string {
  return isText(value) && PACKAGE_NAME_PATTERN.test(value);
}
