import { screen } from '@testing-library/react-native';

import { CALCULATOR_ACTION, createButtons } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { CHECK_DELAY_MS } from '../../support/pro';
import { advanceTime, renderApp } from '../../support/renderApp';

const mockLoadedNames = [];

// Jest runs a factory when the app first imports its package.
jest.mock('arktype', () => mockLoadedNames.push('arktype'));
jest.mock('libphonenumber-js/mobile', () => mockLoadedNames.push('libphonenumber-js'));
jest.mock('reanimated-color-picker', () => mockLoadedNames.push('reanimated-color-picker'));
jest.mock('world-atlas/countries-110m.json', () => mockLoadedNames.push('world-atlas'));

/** Renders the first frame. Returns a function that counts the calls of all methods of `platform[adapterName]`. */
async function renderWithCallCounter(adapterName) {
  const platform = await createTestPlatform();
  const adapter = platform[adapterName];
  const methodNames = Object.keys(adapter).filter((name) => typeof adapter[name] === 'function');
  const spies = methodNames.map((methodName) => jest.spyOn(adapter, methodName));
  await renderApp({ platform, permissions: { location: 'granted' } });
  return () => spies.flatMap((spy) => spy.mock.calls).length;
}

test('the first frame loads no backup validation, phone-number data, colour picker or country polygons', async () => {
  await renderApp({
    settings: { smsReply: true, triggerOnStart: true },
    permissions: { sms: 'granted' },
    buttons: createButtons(CALCULATOR_ACTION, { type: 'dial', name: 'Office', phoneNumber: '+493023125000' }),
  });

  expect(screen.getByText('Office')).toBeOnTheScreen();
  expect(mockLoadedNames).toEqual([]);
});

describe.each(['billing', 'adNetwork'])('%s', (adapterName) => {
  test('is not called up to the first frame', async () => {
    const getCallCount = await renderWithCallCounter(adapterName);

    expect(getCallCount()).toBe(0);
  });

  test('starts after the first frame', async () => {
    const getCallCount = await renderWithCallCounter(adapterName);

    await advanceTime(CHECK_DELAY_MS);

    expect(getCallCount()).toBeGreaterThan(0);
  });
});
