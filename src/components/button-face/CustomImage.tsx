import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import type { ButtonImage } from '../../features/buttons/Button';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { usePalette } from '../theme/PaletteProvider';

import type * as BuiltInIconsModule from './builtInIcons';

interface Props {
  image: Exclude<ButtonImage, { kind: 'default' }>;
  /** In dp. */
  size: number;
}

function GalleryImage({ imageId, size }: { imageId: string; size: number }): ReactNode {
  const { errors, platform } = useServices();
  const palette = usePalette();
  const [imageScale] = useSetting('imageScale');
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = errors.runWithFallback(() => platform.imageStore.getImageUri(imageId, imageScale), null);

  if (uri === null || uri === failedUri) {
    return <ImageOff color={palette.secondaryText} size={size} />;
  }
  return (
    <Image
      testID="gallery-image"
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size }}
    />
  );
}

/** The built-in icon or gallery image that the user chose for a button. */
export function CustomImage({ image, size }: Props): ReactNode {
  const palette = usePalette();
  if (image.kind === 'gallery') {
    return <GalleryImage imageId={image.imageId} size={size} />;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluates the icons only if a button shows one.
  const { BUILT_IN_ICONS } = require('./builtInIcons') as typeof BuiltInIconsModule;
  const { Icon } = BUILT_IN_ICONS[image.iconName];
  return <Icon color={palette.label} size={size} />;
}
