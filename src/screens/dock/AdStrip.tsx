import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OptionalContent } from '../../components/layout/OptionalContent';
import { AD_STRIP_HEIGHT } from '../../components/layout/useGridSize';
import { useIsPhoneLocked } from '../../components/state/useIsPhoneLocked';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../components/theme/PaletteProvider';
import { SPACING } from '../../components/theme/tokens';
import { hasPaid } from '../../features/billing/entitlement';
import { AD_BANNER_SIZE } from '../../platform/AdNetwork';
import { useServices } from '../../services/ServicesContext';
import { useProStatus } from '../../services/useProStatus';

function BannerArea(): ReactNode {
  const { t } = useLingui();
  const { ads, platform } = useServices();
  const canShowAds = useStore(ads.store, (state) => state.isSdkStarted && state.canRequestAds);

  return (
    <View style={styles.bannerArea}>
      <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
        {t`Advertisement`}
      </AppText>
      {canShowAds && (
        <View style={StyleSheet.absoluteFill}>
          <OptionalContent>
            <platform.AdBanner />
          </OptionalContent>
        </View>
      )}
    </View>
  );
}

/** Keeps its height with and without an ad, so that neither loading nor unlocking moves a button. */
export function AdStrip(): ReactNode {
  const palette = usePalette();
  const isPhoneLocked = useIsPhoneLocked();
  const proStatus = useProStatus();

  return (
    !hasPaid(proStatus) && (
      <View testID="ad-strip" style={[styles.strip, { borderColor: palette.outline }]}>
        {!isPhoneLocked && <BannerArea />}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  strip: {
    height: AD_STRIP_HEIGHT - SPACING.xs,
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  bannerArea: { ...AD_BANNER_SIZE, alignItems: 'center', justifyContent: 'center' },
});
