import { startTestServices } from '../../support/startTestServices';

async function showNoticeWithAction() {
  const { notices } = (await startTestServices()).services;
  const callbacks = { onAction: jest.fn(), onExpire: jest.fn() };
  notices.showNotice({ code: 'actionFailed', ...callbacks });
  return { notices, ...callbacks };
}

test('a notice expires after 4 s', async () => {
  const { notices } = (await startTestServices()).services;
  notices.showNotice({ code: 'appNotInstalled' });

  jest.advanceTimersByTime(4_000);

  expect(notices.store.getState().notice).toBeNull();
});

test.each([
  { elapsedMs: 9_999, expectedCallCount: 0 },
  { elapsedMs: 10_000, expectedCallCount: 1 },
])(
  'a notice with an action has expired $expectedCallCount times after $elapsedMs ms',
  async ({ elapsedMs, expectedCallCount }) => {
    const { onExpire } = await showNoticeWithAction();

    jest.advanceTimersByTime(elapsedMs);

    expect(onExpire).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('a replaced notice expires at once', async () => {
  const { notices, onExpire } = await showNoticeWithAction();

  notices.showNotice({ code: 'appNotInstalled' });

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a notice whose action ran does not expire', async () => {
  const { notices, onAction, onExpire } = await showNoticeWithAction();

  notices.runNoticeAction();
  jest.advanceTimersByTime(10_000);

  expect(onAction).toHaveBeenCalledTimes(1);
  expect(onExpire).not.toHaveBeenCalled();
});
