import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { AppIcon } from '../../components/button-face/AppIcon';
import { ShortcutIcon } from '../../components/button-face/ShortcutIcon';
import { SearchScreen } from '../../components/search/SearchScreen';
import { useIsHomeApp } from '../../components/state/useIsHomeApp';
import type { AppShortcut, ShortcutProvider } from '../../platform/ShortcutHost';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { DialIcon } from './DialIcon';
import { HomeRoleHint } from './HomeRoleHint';
import { useAssignAction } from './useAssignAction';

interface ShortcutItem {
  key: string;
  name: string;
  description?: string;
  /** Null for direct dial, which this app provides itself. */
  shortcut: ShortcutProvider | AppShortcut | null;
}

function createItem(shortcut: ShortcutProvider | AppShortcut): ShortcutItem {
  const id = 'shortcutId' in shortcut ? shortcut.shortcutId : shortcut.className;
  return { key: `${shortcut.packageName}/${id}`, name: shortcut.name, description: shortcut.appName, shortcut };
}

/** Returns null while loading. The list is read again when `isHomeApp` changes, since the role reveals app shortcuts. */
function useShortcutItems(isHomeApp: boolean): ShortcutItem[] | null {
  const { t } = useLingui();
  const { shortcuts } = useServices();
  const [items, setItems] = useState<ShortcutItem[] | null>(null);
  const dialName = t`Direct dial`;

  useEffect(() => {
    void shortcuts.listShortcuts().then((list) => setItems(list.map(createItem)));
  }, [shortcuts, isHomeApp]);

  return useMemo(() => items && [{ key: 'dial', name: dialName, shortcut: null }, ...items], [items, dialName]);
}

export function ShortcutPickerScreen({ navigation, route }: ScreenProps<'ShortcutPicker'>): ReactNode {
  const { t } = useLingui();
  const { shortcuts } = useServices();
  const assignAction = useAssignAction(route.params);
  const isHomeApp = useIsHomeApp();
  const items = useShortcutItems(isHomeApp);

  async function selectItem({ name, shortcut }: ShortcutItem): Promise<void> {
    if (!shortcut) {
      navigation.navigate('DialForm', route.params);
    } else if ('shortcutId' in shortcut) {
      const { packageName, shortcutId } = shortcut;
      await assignAction({ type: 'appShortcut', name, packageName, shortcutId });
    } else {
      const action = await shortcuts.createProviderAction(shortcut);
      if (action) {
        await assignAction(action);
      }
    }
  }

  function renderIcon({ shortcut }: ShortcutItem, size: number): ReactNode {
    if (!shortcut) {
      return <DialIcon size={size} />;
    }
    return 'shortcutId' in shortcut ? (
      <ShortcutIcon shortcutKey={shortcut} size={size} />
    ) : (
      <AppIcon packageName={shortcut.packageName} size={size} />
    );
  }

  return (
    <SearchScreen
      searchLabel={t`Search shortcuts`}
      items={items}
      emptyMessage={t`No shortcuts found.`}
      footer={isHomeApp ? undefined : <HomeRoleHint />}
      getKey={(item) => item.key}
      renderIcon={renderIcon}
      onSelect={(item) => void selectItem(item)}
    />
  );
}
