/**
 * Returns the name to announce for a dial. The editor can give a button another person's label and number, so a typed
 * `label` wins, unless it only rephrases `actionName`, as "Call office" does for "Office".
 */
export function getCalleeName(label: string | null, actionName: string): string {
  return !label || label.toLowerCase().includes(actionName.toLowerCase()) ? actionName : label;
}
