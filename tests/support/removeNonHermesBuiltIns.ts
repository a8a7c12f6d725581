/** The part of `Intl` that Hermes implements. `createI18n` adds `PluralRules`. */
const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** Makes code fail in Jest, a dependency's included, if it needs a built-in that Node has and the phone may lack. */
export function removeNonHermesBuiltIns() {
  Object.getOwnPropertyNames(Intl)
    .filter((name) => !HERMES_INTL_NAMES.includes(name))
    .forEach((name) => Reflect.deleteProperty(Intl, name));

  Reflect.deleteProperty(Array, 'fromAsync');
  Reflect.deleteProperty(Array.prototype, 'toSorted');
  Reflect.deleteProperty(Promise, 'try');
  Reflect.deleteProperty(RegExp, 'escape');
}
