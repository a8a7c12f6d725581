import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocationAccess } from '../../features/location/createLocationAccessService';
import { useServices } from '../../services/ServicesContext';
import { PressableArea } from '../controls/PressableArea';
import { TOP_BAR_MAX_FONT_SCALE } from '../layout/TopBarFrame';
import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, ICON_SIZE, SPACING } from '../theme/tokens';

type MissingAccess = Exclude<LocationAccess, 'available'>;

export const LOCATION_REMEDIES: Record<MissingAccess, MessageDescriptor> = {
  denied: msg`Allow location`,
  blocked: msg`Allow location in settings`,
  approximate: msg`Allow precise location`,
  switchedOff: msg`Switch on location`,
};

/** A button that names why there is no location and leads to the remedy. */
export function LocationPrompt({ access }: { access: MissingAccess }): ReactNode {
  const { t } = useLingui();
  const { locationAccess } = useServices();
  const palette = usePalette();

  return (
    <PressableArea onPress={() => void locationAccess.requestAccess()} style={styles.prompt}>
      <View>
        <MapPinOff color={palette.accent} size={ICON_SIZE.row} />
      </View>
      <AppText
        variant="emphasis"
        color="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
        style={styles.text}
      >
        {t(LOCATION_REMEDIES[access])}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  prompt: {
    height: CONTROL_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS.tile,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
