import { fireEvent, screen, within } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';
import type { TestSetup } from '../../support/startTestServices';
import { longPressButton } from '../../support/userActions';

export const EXIT_BUTTON = createButton({ type: 'exit' });

export async function openEditor(name: string | RegExp = 'Exit', setup: TestSetup = { buttons: [EXIT_BUTTON] }) {
  const app = await renderApp(setup);
  await longPressButton(name);
  return { ...app, getStoredButtons: () => app.services.buttons.store.getState().buttons };
}

export async function typeLabel(label: string) {
  await fireEvent.changeText(screen.getByLabelText('Label'), label);
}

export function getPreview() {
  return within(screen.getByLabelText('Preview'));
}
