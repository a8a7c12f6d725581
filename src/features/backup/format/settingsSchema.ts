import { type, type Type } from 'arktype';
import { mapValues } from 'es-toolkit/object';

import { DISPLAY_FORMAT_GUARDS, DOCKING_APP_GUARDS, SETTING_GUARDS } from '../../settings/settingGuards';
import type { FieldGuards, TypeGuard } from '../../storage/typeGuards';

type FieldSchemas<Value> = { [Key in keyof Value]: Type<Value[Key]> };

function createGuardSchema(isValid: TypeGuard<unknown>): Type {
  return type.unknown.narrow(isValid);
}

function createFieldSchemas<Value>(fieldGuards: FieldGuards<Value>): FieldSchemas<Value> {
  return mapValues(fieldGuards, createGuardSchema) as FieldSchemas<Value>;
}

export const settingsSchema = type({
  ...createFieldSchemas(SETTING_GUARDS),
  // arktype deletes undeclared keys only in an object whose fields it knows.
  dockingApp: type(createFieldSchemas(DOCKING_APP_GUARDS)).or('null'),
});

/** For arktype an array is an object, so it would match a schema without required keys. */
export const formatOverridesSchema = type(createFieldSchemas(DISPLAY_FORMAT_GUARDS))
  .partial()
  .narrow((overrides) => !Array.isArray(overrides));
