import { createButton as createDefaultButton, type Button } from '../../src/features/buttons/Button';
import type { ButtonAction } from '../../src/features/buttons/ButtonAction';

export const CALCULATOR_ACTION: ButtonAction = {
  type: 'app',
  name: 'Calculator',
  packageName: 'com.example.calculator',
};

/** Returns a button, by default in the first slot of the first page. */
export function createButton(action: ButtonAction, overrides: Partial<Button> = {}): Button {
  return { ...createDefaultButton(action, { pageIndex: 0, slotIndex: 0 }), ...overrides };
}

/** Returns one button for each action, in consecutive slots of the first page. */
export function createButtons(...actions: ButtonAction[]): Button[] {
  return actions.map((action, slotIndex) => createButton(action, { slotIndex }));
}
