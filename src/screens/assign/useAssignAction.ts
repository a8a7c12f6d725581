import type { SlotPosition } from '../../features/buttons/Button';
import type { ButtonAction } from '../../features/buttons/ButtonAction';
import { useServices } from '../../services/ServicesContext';
import { useStackNavigation } from '../useStackNavigation';

/** Returns a function that assigns an action to `position` and returns to the Dock. A failed write stays on the screen. */
export function useAssignAction(position: SlotPosition): (action: ButtonAction) => Promise<void> {
  const { buttons } = useServices();
  const navigation = useStackNavigation();

  return async (action) => {
    const isCommitted = await buttons.assignButton(position, action);
    if (isCommitted) {
      navigation.popTo('Dock');
    }
  };
}
