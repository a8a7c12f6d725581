import { useEffect, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatShortcutKey } from '../../features/shortcuts/createShortcutIcons';
import type { ShortcutKey } from '../../platform/ShortcutHost';
import { useServices } from '../../services/ServicesContext';
import { useIsHomeApp } from '../state/useIsHomeApp';

import { AppIcon } from './AppIcon';

const APP_ICON_SIZE_RATIO = 0.42;

interface Props {
  shortcutKey: ShortcutKey;
  /** In dp. */
  size: number;
}

/** An app shortcut's icon with its app's icon in the corner, or the app's icon alone if the shortcut has none. */
export function ShortcutIcon({ shortcutKey, size }: Props): ReactNode {
  const { shortcuts } = useServices();
  const { packageName, shortcutId } = shortcutKey;
  const iconUri = useStore(shortcuts.iconStore, (iconUris) => iconUris[formatShortcutKey(shortcutKey)]);
  // Android provides the icon only to the home app, so a change of the role loads it again.
  const isHomeApp = useIsHomeApp();

  useEffect(() => {
    void shortcuts.loadIcon({ packageName, shortcutId });
  }, [shortcuts, packageName, shortcutId, isHomeApp]);

  if (iconUri === undefined) {
    return <View style={{ width: size, height: size }} />;
  }
  if (iconUri === null) {
    return <AppIcon packageName={packageName} size={size} />;
  }
  return (
    <View>
      <Image testID="shortcut-icon" source={{ uri: iconUri }} fadeDuration={0} style={{ width: size, height: size }} />
      <View style={styles.appIcon}>
        <AppIcon packageName={packageName} size={size * APP_ICON_SIZE_RATIO} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  appIcon: { position: 'absolute', right: 0, bottom: 0 },
});
