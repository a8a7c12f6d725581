import { fireEvent, screen } from '@testing-library/react-native';

import { renderSettings, renderSettingsRow } from '../../support/settingsActions';
import { getRow, pressButton, pressRow } from '../../support/userActions';

test.each([
  [{}, /Off/],
  [{ autoAnswer: true }, /After 5 s/],
  [{ autoAnswer: true, autoAnswerDelaySec: 0 }, /Immediately/],
])('with the settings %j the row shows %s', async (settings, expectedText) => {
  await renderSettings({ settings, permissions: { answerCalls: 'granted' } });

  expect(getRow('Answer calls')).toHaveTextContent(expectedText);
});

test('saves the delay', async () => {
  const { getSettings } = await renderSettingsRow('Answer calls');

  await fireEvent(screen.getByLabelText('When to answer'), 'slidingComplete', 8);

  expect(getSettings().autoAnswerDelaySec).toBe(8);
});

describe.each([
  ['autoAnswer', 'triggerOnPower', 'Answer calls', 'Answer automatically'],
  ['triggerOnPower', 'autoAnswer', 'Start with', 'Power'],
])('switching %s while %s is on', (settingKey, otherKey, rowTitle, switchTitle) => {
  test('switches on after the confirmation', async () => {
    const { getSettings } = await renderSettingsRow(rowTitle, { settings: { [otherKey]: true } });
    await pressRow(switchTitle, 'switch');

    await pressButton('Switch on');

    expect(getSettings()[settingKey]).toBe(true);
  });

  test('stays off if the confirmation is cancelled', async () => {
    const { getSettings } = await renderSettingsRow(rowTitle, { settings: { [otherKey]: true } });
    await pressRow(switchTitle, 'switch');

    await pressButton('Cancel');

    expect(getSettings()[settingKey]).toBe(false);
  });

  test('switches off without a confirmation', async () => {
    const { getSettings } = await renderSettingsRow(rowTitle, { settings: { [settingKey]: true, [otherKey]: true } });

    await pressRow(switchTitle, 'switch');

    expect(getSettings()[settingKey]).toBe(false);
  });
});
