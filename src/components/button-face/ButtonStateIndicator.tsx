import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ActionType } from '../../features/buttons/ButtonAction';
import { useServices } from '../../services/ServicesContext';
import { usePalette } from '../theme/PaletteProvider';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';

import { useToggleState } from './useToggleState';

/** In dp. */
const BADGE_SIZE = 24;

interface BadgeProps {
  isOn: boolean;
  icon?: LucideIcon;
  label?: string;
}

function StateBadge({ isOn, icon: Icon, label }: BadgeProps): ReactNode {
  const { accent, accentText, outline, secondaryText } = usePalette();
  const colors = isOn ? { backgroundColor: accent, borderColor: accent } : { borderColor: outline };
  return (
    <View aria-label={label} style={[styles.badge, colors]}>
      {Icon && <Icon color={isOn ? accentText : secondaryText} size={14} strokeWidth={3} />}
    </View>
  );
}

function ToggleIndicator({ actionType }: { actionType: ActionType }): ReactNode {
  const palette = usePalette();
  if (!useToggleState(actionType)) {
    return <StateBadge isOn={false} />;
  }
  return (
    <>
      <View
        testID="toggle-on-outline"
        style={[StyleSheet.absoluteFill, styles.outline, { borderColor: palette.accent }]}
      />
      <StateBadge isOn icon={Check} />
    </>
  );
}

function PlaybackIndicator(): ReactNode {
  const { t } = useLingui();
  const isPlaying = useStore(useServices().media.store, (state) => state.session?.isPlaying);
  if (isPlaying === undefined) {
    return null;
  }
  return (
    <StateBadge isOn={isPlaying} icon={isPlaying ? AudioLines : Pause} label={isPlaying ? t`Playing` : t`Paused`} />
  );
}

/** Marks the state of a mute, speaker or now-playing button. It overlays the face, so it works with any image. */
export function ButtonStateIndicator({ actionType }: { actionType: ActionType }): ReactNode {
  if (actionType === 'mute' || actionType === 'speaker') {
    return <ToggleIndicator actionType={actionType} />;
  }
  return actionType === 'nowPlaying' && <PlaybackIndicator />;
}

const styles = StyleSheet.create({
  outline: { borderWidth: 4, borderRadius: CORNER_RADIUS.tile },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
