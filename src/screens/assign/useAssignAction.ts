import type { SlotPosition } from '../../features/buttons/Button';
import type { ButtonAction } from '../../features/buttons/ButtonAction';
import { canCallDirectly } from '../../features/dial/phoneNumbers';
import { useServices } from '../../services/ServicesContext';
import { useStackNavigation } from '../useStackNavigation';

/** Returns a function that assigns an action to `position` and returns to the Dock. A failed write stays on the screen. */
export function useAssignAction(position: SlotPosition): (action: ButtonAction) => Promise<void> {
  const { buttons, permissions } = useServices();
  const navigation = useStackNavigation();

  return async (action) => {
    const isCommitted = await buttons.assignButton(position, action);
    if (!isCommitted) {
      return;
    }
    navigation.popTo('Dock');
    if (action.type === 'dial' && canCallDirectly(action.phoneNumber)) {
      // Requested now, so that no dialog appears on the first press while driving.
      await permissions.requestPermission('placeCalls');
    }
  };
}
