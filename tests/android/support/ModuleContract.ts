/** What the Kotlin definition and the TypeScript binding of a native module must agree on. Lists are sorted. */
export interface ModuleContract {
  functions: Record<string, { isAsync: boolean; parameterCount: number }>;
  propertyNames: string[];
  eventNames: string[];
  /** The props and events of the module's view. */
  viewPropNames: string[];
}
