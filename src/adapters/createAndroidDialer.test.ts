import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidDialer } from './createAndroidDialer';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test('passes the number unencoded, followed by the speaker choice', async () => {
  const { placeCall } = mockNativeModule('CarDockDialer', { placeCall: jest.fn() });

  await createAndroidDialer().placeCall('+49 (30) 23125000,1#', { isSpeakerOn: true });

  expect(placeCall).toHaveBeenCalledWith('+49 (30) 23125000,1#', true);
});
