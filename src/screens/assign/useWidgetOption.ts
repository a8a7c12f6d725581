import type { SlotPosition } from '../../features/buttons/Button';
import { canAddWidget } from '../../features/buttons/widgetLimit';
import { useServices } from '../../services/ServicesContext';
import { useProStatus } from '../../services/useProStatus';
import { useStackNavigation } from '../useStackNavigation';

interface WidgetOption {
  isLocked: boolean;
  /** Checks the page first, so that nobody buys Pro or configures a widget only to be refused. */
  selectOption: () => void;
}

export function useWidgetOption(position: SlotPosition): WidgetOption {
  const { buttons, notices } = useServices();
  const navigation = useStackNavigation();
  const isLocked = useProStatus() !== 'active';

  function selectOption(): void {
    if (!canAddWidget(buttons.store.getState().buttons, position.pageIndex)) {
      notices.showNotice({ code: 'widgetLimitReached' });
    } else if (isLocked) {
      navigation.navigate('Pro', { widgetPosition: position });
    } else {
      navigation.navigate('WidgetPicker', position);
    }
  }

  return { isLocked, selectOption };
}
