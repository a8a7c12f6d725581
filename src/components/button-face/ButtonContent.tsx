import type { ReactNode } from 'react';

import type { Button } from '../../features/buttons/Button';
import { isDisplayType } from '../../features/displays/DisplayType';
import { DisplayValue } from '../displays/DisplayValue';
import { TripDistance } from '../displays/TripDistance';
import { usePalette } from '../theme/PaletteProvider';

import { ACTION_ICONS } from './actionIcons';
import { AppIcon } from './AppIcon';
import { CustomImage } from './CustomImage';
import type { FaceLayout } from './faceLayout';
import { hasLiveValue } from './hasLiveValue';
import { NowPlayingContent } from './NowPlayingContent';
import { PlaybackIcon } from './PlaybackIcon';
import { ShortcutIcon } from './ShortcutIcon';

interface Props {
  button: Button;
  layout: FaceLayout;
}

function FaceImage({ button: { action, image }, layout: { imageSize } }: Props): ReactNode {
  const palette = usePalette();

  if (image.kind !== 'default') {
    return <CustomImage image={image} size={imageSize} />;
  }
  if (hasLiveValue(action)) {
    return null;
  }
  if (action.type === 'appShortcut') {
    return <ShortcutIcon shortcutKey={action} size={imageSize} />;
  }
  if ('packageName' in action) {
    return <AppIcon packageName={action.packageName} size={imageSize} />;
  }
  if (action.type === 'playPause') {
    return <PlaybackIcon size={imageSize} />;
  }
  const Icon = ACTION_ICONS[action.type];
  return <Icon color={palette.label} size={imageSize} />;
}

/** What a button shows above its label: an image, a live value or both, or the current track. */
export function ButtonContent({ button, layout }: Props): ReactNode {
  const { type } = button.action;
  const maxSize = layout.maxValueSize;
  const image = <FaceImage button={button} layout={layout} />;

  if (type === 'nowPlaying') {
    return <NowPlayingContent maxSize={maxSize} fallback={image} />;
  }
  return (
    <>
      {image}
      {isDisplayType(type) && <DisplayValue type={type} formatOverrides={button.formatOverrides} maxSize={maxSize} />}
      {type === 'trip' && <TripDistance maxSize={maxSize} />}
    </>
  );
}
