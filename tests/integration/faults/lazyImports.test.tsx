import { screen } from '@testing-library/react-native';

import { createBackupText, importText } from '../../support/backups';
import { emitFixAfter, getPositionAt, startOnDock } from '../../support/driving';
import { advanceTime, renderApp } from '../../support/renderApp';
import { startTestServices } from '../../support/startTestServices';
import { pressRow, selectMenuItem } from '../../support/userActions';

import { suppressErrorLog } from './suppressErrorLog';

function mockFailedImport() {
  throw new Error('module failed to load');
}

jest.mock('arktype', () => mockFailedImport());
jest.mock('d3-geo', () => mockFailedImport());
jest.mock('libphonenumber-js/mobile', () => mockFailedImport());
jest.mock('reanimated-color-picker', () => mockFailedImport());

test('without the backup validation, an import shows a notice', async () => {
  const app = await startTestServices();

  await importText(app, createBackupText());

  expect(app.services.notices.store.getState().notice).toEqual({ code: 'backupUnreadable' });
});

test('without the country polygons, an offline place lookup reports the error', async () => {
  const { platform } = await startOnDock();
  platform.connectivity.store.setState({ isOnline: false });

  await emitFixAfter(platform, 0, getPositionAt(0));

  expect(platform.monitor.capturedErrors).toEqual([new Error('module failed to load')]);
});

test('without the phone-number data, an incoming SMS shows a notice', async () => {
  const { platform, services } = await startTestServices({
    settings: { smsReply: true },
    permissions: { sms: 'granted' },
  });
  services.dockMode.startDockMode();

  platform.smsMessenger.receiveMessage('+491713920012');
  await jest.advanceTimersByTimeAsync(0);

  expect(services.notices.store.getState().notice).toEqual({ code: 'smsReplyFailed' });
});

test('without the colour picker, the colour editor keeps its hex field', async () => {
  await renderApp();
  suppressErrorLog();
  await selectMenuItem('Settings');
  await pressRow('Colours');

  await pressRow('Badge');
  await advanceTime(1_000);

  expect(screen.getByLabelText('Hex code')).toBeOnTheScreen();
});
