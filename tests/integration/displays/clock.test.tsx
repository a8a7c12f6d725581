import { act, screen } from '@testing-library/react-native';

import { createButtons } from '../../support/createButton';
import { advanceTime, renderApp } from '../../support/renderApp';

function renderClockAt(time) {
  jest.setSystemTime(new Date(`2027-01-08T${time}`));
  return renderApp({ buttons: createButtons({ type: 'time' }, { type: 'date' }) });
}

test.each([
  { elapsedMs: 19_999, expected: '14:05' },
  { elapsedMs: 20_000, expected: '14:06' },
])('reads $expected when $elapsedMs ms have passed since 14:05:40', async ({ elapsedMs, expected }) => {
  await renderClockAt('14:05:40');

  await advanceTime(elapsedMs);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('changes the date at midnight', async () => {
  await renderClockAt('23:59:59');

  await advanceTime(1_000);

  expect(screen.getByText('09.01.2027')).toBeOnTheScreen();
});

test('shows the current time on returning to the app', async () => {
  const { platform } = await renderClockAt('14:05:00');
  await act(() => platform.appLifecycle.showOtherApp('Maps'));
  jest.setSystemTime(new Date('2027-01-08T16:30:10'));

  await act(() => platform.appLifecycle.resumeApp());

  expect(screen.getByText('16:30')).toBeOnTheScreen();
});

test('runs no timer in the background', async () => {
  const { platform } = await renderClockAt('14:05:00');

  await act(() => platform.appLifecycle.showOtherApp('Maps'));

  expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
});

test('shares one timer between the time and the date', async () => {
  const { platform } = await renderClockAt('14:05:00');

  await advanceTime(60_000);

  expect(platform.scheduler.getPendingTimeoutCount()).toBe(1);
});
