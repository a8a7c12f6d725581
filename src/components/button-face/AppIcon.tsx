import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useEffect, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../theme/PaletteProvider';

interface Props {
  packageName: string;
  /** In dp. */
  size: number;
}

export function AppIcon({ packageName, size }: Props): ReactNode {
  const { apps } = useServices();
  const palette = usePalette();
  const iconUri = useStore(apps.store, (state) => state.iconUris[packageName]);

  useEffect(() => apps.requestIcon(packageName), [apps, packageName]);

  if (iconUri === undefined) {
    return <View style={{ width: size, height: size }} />;
  }
  if (iconUri === null) {
    return <CircleQuestionMark color={palette.secondaryText} size={size} />;
  }
  return <Image testID="app-icon" source={{ uri: iconUri }} fadeDuration={0} style={{ width: size, height: size }} />;
}
