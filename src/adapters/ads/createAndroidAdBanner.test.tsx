import { render, screen } from '@testing-library/react-native';
import { Suspense } from 'react';

import { createAndroidAdBanner } from './createAndroidAdBanner';

jest.mock('react-native-google-mobile-ads', () => ({
  BannerAd: 'BannerAd',
  BannerAdSize: { BANNER: 'BANNER' },
  TestIds: { BANNER: 'test-unit' },
}));

test.each([
  { unitId: 'configured-unit', expectedUnitId: 'configured-unit' },
  { unitId: undefined, expectedUnitId: 'test-unit' },
  { unitId: '', expectedUnitId: 'test-unit' },
])('shows a fixed banner of $expectedUnitId for the setting $unitId', async ({ unitId, expectedUnitId }) => {
  const AdBanner = createAndroidAdBanner(unitId);

  await render(
    <Suspense>
      <AdBanner />
    </Suspense>,
  );

  expect(screen.root.props).toEqual({ unitId: expectedUnitId, size: 'BANNER' });
});
