import { isPlainObject } from 'es-toolkit/predicate';

/** Checks the shape of a stored JSON value. Every start runs these, and loading arktype there would take too long. */
export type TypeGuard<Value> = (value: unknown) => value is Value;

export type FieldGuards<Value> = { [Key in keyof Value]-?: TypeGuard<Value[Key]> };

export function isOneOf<const Value>(allowedValues: readonly Value[]): TypeGuard<Value> {
  return (value): value is Value => allowedValues.some((allowedValue) => allowedValue === value);
}

export function isNullOr<Value>(isValue: TypeGuard<Value>): TypeGuard<Value | null> {
  return (value): value is Value | null => value === null || isValue(value);
}

export function isArrayOf<Item>(isItem: TypeGuard<Item>): TypeGuard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

export function isRecordOf<Item>(isItem: TypeGuard<Item>): TypeGuard<Record<string, Item>> {
  return (value): value is Record<string, Item> => isPlainObject(value) && Object.values(value).every(isItem);
}

/** Allows fields that `fieldGuards` does not name. */
export function hasFields<Value>(fieldGuards: FieldGuards<Value>): TypeGuard<Value> {
  const entries = Object.entries<TypeGuard<unknown>>(fieldGuards);
  return (value): value is Value => isPlainObject(value) && entries.every(([key, isField]) => isField(value[key]));
}
