import { lazy, type ReactNode } from 'react';

import type { AdBanner } from '../../platform/AdNetwork';

/** Without `unitId`, the banner shows Google's test ads. It suspends until the library is loaded. */
export function createAndroidAdBanner(unitId: string | undefined): AdBanner {
  return lazy(async () => {
    const { BannerAd, BannerAdSize, TestIds } = await import('react-native-google-mobile-ads');

    function AndroidAdBanner(): ReactNode {
      return <BannerAd unitId={unitId || TestIds.BANNER} size={BannerAdSize.BANNER} />;
    }
    return { default: AndroidAdBanner };
  });
}
