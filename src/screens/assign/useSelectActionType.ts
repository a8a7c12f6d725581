import type { SlotPosition } from '../../features/buttons/Button';
import { canAddWidget } from '../../features/buttons/widgetLimit';
import { useServices } from '../../services/ServicesContext';
import { useProStatus } from '../../services/useProStatus';
import { useStackNavigation } from '../useStackNavigation';

import type { AssignableType } from './assignGroups';
import { useAssignAction } from './useAssignAction';

/** Returns a function that assigns an action of `type` to `position`, or opens the screen that `type` requires first. */
export function useSelectActionType(position: SlotPosition): (type: AssignableType) => void {
  const { buttons, notices, permissions } = useServices();
  const navigation = useStackNavigation();
  const proStatus = useProStatus();
  const assignAction = useAssignAction(position);

  /** Checks the widget limit first, so that the user does not buy Pro or configure a widget for a full page. */
  function selectWidget(): void {
    if (!canAddWidget(buttons.store.getState().buttons, position.pageIndex)) {
      notices.showNotice({ code: 'widgetLimitReached' });
    } else if (proStatus === 'active') {
      navigation.navigate('WidgetPicker', position);
    } else {
      navigation.navigate('Pro', { widgetPosition: position });
    }
  }

  function selectNowPlaying(): void {
    if (permissions.isGranted('notificationAccess')) {
      void assignAction({ type: 'nowPlaying' });
    } else {
      navigation.navigate('MediaAccess', position);
    }
  }

  return (type) => {
    switch (type) {
      case 'app': {
        navigation.navigate('AppPicker', position);
        return;
      }
      case 'appShortcut': {
        navigation.navigate('ShortcutPicker', position);
        return;
      }
      case 'dial': {
        navigation.navigate('DialForm', position);
        return;
      }
      case 'destination': {
        navigation.navigate('DestinationForm', position);
        return;
      }
      case 'widget': {
        selectWidget();
        return;
      }
      case 'nowPlaying': {
        selectNowPlaying();
        return;
      }
      default:
        void assignAction({ type });
    }
  };
}
