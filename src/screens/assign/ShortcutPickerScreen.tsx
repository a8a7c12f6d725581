import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIcon } from '../../components/button-face/AppIcon';
import { ShortcutIcon } from '../../components/button-face/ShortcutIcon';
import { TextButton } from '../../components/controls/TextButton';
import { SearchScreen } from '../../components/search/SearchScreen';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import type { AppShortcut, ShortcutProvider } from '../../platform/ShortcutHost';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { DialIcon } from './DialIcon';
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

function HomeRoleHint(): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  return (
    <View style={styles.hint}>
      <AppText color="secondaryText">{t`Android shows most app shortcuts only to the home app.`}</AppText>
      <TextButton
        variant="outlined"
        label={t`Use as home app`}
        onPress={() => void permissions.requestPermission('homeRole')}
      />
    </View>
  );
}

export function ShortcutPickerScreen({ navigation, route }: ScreenProps<'ShortcutPicker'>): ReactNode {
  const { t } = useLingui();
  const { permissions, shortcuts } = useServices();
  const assignAction = useAssignAction(route.params);
  const isHomeApp = useStore(permissions.store, (statuses) => statuses.homeRole === 'granted');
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

const styles = StyleSheet.create({
  hint: { gap: SPACING.md, padding: SPACING.lg },
});
