import { useLingui } from '@lingui/react/macro';
import type { ViewProps } from 'react-native';

import type { Button } from '../../../features/buttons/Button';
import { useStackNavigation } from '../../useStackNavigation';

import { DRAG_DELAY_MS } from './drag/DragHandle';

/** Longer than `DRAG_DELAY_MS`, so that a starting drag cancels the long press. */
export const EDITOR_DELAY_MS = DRAG_DELAY_MS + 100;

interface EditorOpener {
  openEditor: () => void;
  /** Offers the editor to a screen reader, which cannot long-press a part of a tile. */
  accessibilityProps: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

export function useOpenEditor(button: Button): EditorOpener {
  const { t } = useLingui();
  const navigation = useStackNavigation();

  function openEditor(): void {
    navigation.navigate('ButtonEditor', { button });
  }

  return {
    openEditor,
    accessibilityProps: {
      accessibilityActions: [{ name: 'longpress', label: t`Edit button` }],
      onAccessibilityAction({ nativeEvent }) {
        if (nativeEvent.actionName === 'longpress') {
          openEditor();
        }
      },
    },
  };
}
