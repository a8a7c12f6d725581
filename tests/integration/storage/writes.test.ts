import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

const FIRST_SLOT = { pageIndex: 0, slotIndex: 0 };

function getActionTypes(services) {
  return services.buttons.store.getState().buttons.map(({ action }) => action.type);
}

test('keeps both of two concurrent settings changes across a restart', async () => {
  const { platform, services } = await startTestServices();
  await Promise.all([
    services.settings.updateSettings({ pageCount: 3 }),
    services.settings.updateSettings({ speedUnit: 'mph' }),
  ]);

  const restarted = await startTestServices({ platform: createRestartedPlatform(platform) });

  expect(restarted.services.settings.store.getState()).toMatchObject({ pageCount: 3, speedUnit: 'mph' });
});

test('stores text with SQL syntax as text', async () => {
  const { platform, services } = await startTestServices();
  const action = { type: 'app', name: `'); DROP TABLE buttons; --`, packageName: 'com.example.app' };
  await services.buttons.assignButton(FIRST_SLOT, action);

  const restarted = await startTestServices({ platform: createRestartedPlatform(platform) });

  expect(restarted.services.buttons.store.getState().buttons).toMatchObject([{ action }]);
});

describe('a failed write', () => {
  async function failOneWrite() {
    const { platform, services } = await startTestServices();
    jest.spyOn(platform.sqlDriver, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));
    await services.buttons.assignButton(FIRST_SLOT, { type: 'speed' });
    return services;
  }

  test('leaves the store unchanged', async () => {
    expect(getActionTypes(await failOneWrite())).toEqual([]);
  });

  test('shows a notice', async () => {
    const services = await failOneWrite();

    expect(services.notices.store.getState().notice).toEqual({ code: 'saveFailed' });
  });

  test('does not block the next write', async () => {
    const services = await failOneWrite();

    await services.buttons.assignButton(FIRST_SLOT, { type: 'time' });

    expect(getActionTypes(services)).toEqual(['time']);
  });
});
