import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseBackup } from '../../../src/features/backup/format/parseBackup';
import { exportText } from '../../support/backups';
import { renderApp } from '../../support/renderApp';
import { renderSettings } from '../../support/settingsActions';
import { pressButton } from '../../support/userActions';

test.each([
  ['Direct dial', 'Phone number'],
  ['Direct dial', 'Name (optional)'],
  ['Destination', 'Address or coordinates'],
  ['Destination', 'Name (optional)'],
])('in the %s form, %s accepts no more text than an import does', async (formTitle, fieldLabel) => {
  await renderApp();
  await pressButton('Empty button 1');

  await pressButton(formTitle);

  expect(screen.getByLabelText(fieldLabel)).toHaveProp('maxLength', 10_000);
});

test.each([
  ['minimumValue', 24],
  ['maximumValue', 249],
])('the %s of the speed limit slider in mph imports as %i km/h', async (propName, expectedKmh) => {
  const app = await renderSettings({ settings: { speedAlert: true, speedUnit: 'mph' } });
  const slider = screen.getByLabelText('Warn above');
  await fireEvent(slider, 'slidingComplete', slider.props[propName]);

  const text = await act(() => exportText(app));

  expect(parseBackup(text).backup.settings.speedAlertLimitKmh).toBe(expectedKmh);
});
