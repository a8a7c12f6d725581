import { act, screen } from '@testing-library/react-native';

import { CALCULATOR_ACTION, createButton } from '../support/createButton';
import { advanceTime, renderApp } from '../support/renderApp';

test('check 9: covering the light sensor for 10 s applies the night colours and brightness', async () => {
  const { platform } = await renderApp({
    settings: { themeMode: 'sensor', luxThreshold: 20 },
    buttons: [createButton(CALCULATOR_ACTION)],
  });
  expect(screen.getByRole('button', { name: 'Calculator' })).toHaveStyle({ backgroundColor: '#FFFFFF' });

  await act(() => platform.lightSensor.setIlluminance(0));
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Calculator' })).toHaveStyle({ backgroundColor: '#181C22' });
  expect(screen.getByText('Calculator')).toHaveStyle({ color: '#C9CED6' });
  expect(platform.appWindow.store.getState().brightness).toBe(0.3);
});
