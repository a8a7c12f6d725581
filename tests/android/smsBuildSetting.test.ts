import { runPrebuild } from './support/runPrebuild';

describe('with SMS_AUTO_REPLY_ENABLED=false', () => {
  let permissions;

  beforeAll(async () => {
    const project = await runPrebuild({ SMS_AUTO_REPLY_ENABLED: 'false' });
    permissions = project.manifest.permissions;
  });

  test('requests no SMS permission', () => {
    expect(permissions).not.toContainEqual(expect.stringContaining('SMS'));
  });

  test('still requests the permissions for answering calls', () => {
    expect(permissions).toEqual(
      expect.arrayContaining(['android.permission.ANSWER_PHONE_CALLS', 'android.permission.READ_PHONE_STATE']),
    );
  });
});

test('refuses to build if SMS_AUTO_REPLY_ENABLED is neither true nor false', async () => {
  await expect(runPrebuild({ SMS_AUTO_REPLY_ENABLED: 'off' })).rejects.toThrow(
    'SMS_AUTO_REPLY_ENABLED must be "true" or "false", received "off"',
  );
});
