/** Spaces, brackets, dashes, dots and slashes, and the direction marks around a number copied from a contact. */
const SEPARATOR_PATTERN = /[\s()./\-\u2010-\u2015\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** A comma and a semicolon are the dialer's pause and wait. */
const DIALABLE_PATTERN = /^[\d+*#,;]+$/;

function removeSeparators(phoneNumber: string): string {
  return phoneNumber.replace(SEPARATOR_PATTERN, '');
}

export function isPhoneNumber(text: string): boolean {
  return /\d/.test(text) && DIALABLE_PATTERN.test(removeSeparators(text));
}

/** False for a number that starts with `*` or `#`: such a service code can, for example, forward all calls. */
export function canCallDirectly(phoneNumber: string): boolean {
  return isPhoneNumber(phoneNumber) && /^\+?\d/.test(removeSeparators(phoneNumber));
}
