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
import { NowPlayingContent } from './NowPlayingContent';
import { PlaybackIcon } from './PlaybackIcon';

interface Props {
  button: Button;
  layout: FaceLayout;
}

function ValueOrImage({ button, layout }: Props): ReactNode {
  const palette = usePalette();
  const { action } = button;

  if (button.image.kind !== 'default') {
    return <CustomImage image={button.image} size={layout.imageSize} />;
  }

  if (isDisplayType(action.type)) {
    return <DisplayValue type={action.type} formatOverrides={button.formatOverrides} maxSize={layout.maxValueSize} />;
  }

  if (action.type === 'trip') {
    return <TripDistance maxSize={layout.maxValueSize} />;
  }

  if ('packageName' in action) {
    return <AppIcon packageName={action.packageName} size={layout.imageSize} />;
  }

  if (action.type === 'playPause') {
    return <PlaybackIcon size={layout.imageSize} />;
  }

  const Icon = ACTION_ICONS[action.type];
  return <Icon color={palette.label} size={layout.imageSize} strokeWidth={1.6} />;
}

/** What a button shows above its label: a live value, the current track or an image. */
export function ButtonContent({ button, layout }: Props): ReactNode {
  const content = <ValueOrImage button={button} layout={layout} />;
  return button.action.type === 'nowPlaying' ? (
    <NowPlayingContent maxSize={layout.maxValueSize} fallback={content} />
  ) : (
    content
  );
}
