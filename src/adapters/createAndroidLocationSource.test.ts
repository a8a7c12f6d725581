import { Location } from 'expo-location/next';

import { createAndroidLocationSource } from './createAndroidLocationSource';

jest.mock('expo-location/next', () => ({
  Location: { watchPosition: jest.fn() },
  LocationProfile: { AUTOMOTIVE_NAVIGATION: 'automotiveNavigation', DEFAULT: 'default', LOW_POWER: 'lowPower' },
}));

function startWatch(accuracy = 'high') {
  const dispose = jest.fn();
  const onFix = jest.fn();
  const onError = jest.fn();
  const watchPosition = jest.mocked(Location.watchPosition).mockReturnValue({ dispose });
  const unsubscribe = createAndroidLocationSource().watchLocation({ accuracy, onFix, onError });
  return { watchParameters: watchPosition.mock.lastCall[0], dispose, onFix, onError, unsubscribe };
}

test.each([
  ['high', 'automotiveNavigation'],
  ['balanced', 'default'],
  ['low', 'lowPower'],
])('watches %s accuracy with the %s profile', (accuracy, expectedProfile) => {
  const { watchParameters } = startWatch(accuracy);

  expect(watchParameters.profile).toBe(expectedProfile);
});

test('converts a position to a fix', () => {
  const { watchParameters, onFix } = startWatch();

  watchParameters.onPosition({
    coordinates: { latitude: 52.52, longitude: 13.4 },
    horizontalAccuracy: 4,
    timestamp: 1_799_400_000_000,
    altitude: 73.5,
    mslAltitude: null,
    heading: 87.3,
    speed: 13.89,
  });

  expect(onFix).toHaveBeenCalledWith({
    latitude: 52.52,
    longitude: 13.4,
    accuracyM: 4,
    timestampMs: 1_799_400_000_000,
    ellipsoidAltitudeM: 73.5,
    mslAltitudeM: null,
    headingDeg: 87.3,
    speedMps: 13.89,
  });
});

test('passes a failure to start to onError', () => {
  jest.mocked(Location.watchPosition).mockImplementationOnce(() => {
    throw new Error('Missing permissions');
  });

  const { onError } = startWatch();

  expect(onError).toHaveBeenCalledWith(new Error('Missing permissions'));
});

test('disposes the handle once when unsubscribed twice', () => {
  const { unsubscribe, dispose } = startWatch();

  unsubscribe();
  unsubscribe();

  expect(dispose).toHaveBeenCalledTimes(1);
});
