import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

describe('a toggle button', () => {
  test.each([
    { type: 'mute', change: { isMuted: true } },
    { type: 'speaker', change: { isSpeakerOn: true } },
  ])('for $type is selected after the state changed elsewhere, also with a custom image', async ({ type, change }) => {
    const { platform } = await renderApp({
      buttons: [createButton({ type }, { image: { kind: 'icon', iconName: 'car' } })],
    });

    await act(() => platform.audioOutput.store.setState(change));

    expect(screen.getByRole('button', { selected: true })).toHaveStyle({ backgroundColor: '#0B4FC2' });
  });

  test('shows a change that happened while another app was in front', async () => {
    const { platform } = await renderApp({ buttons: [createButton({ type: 'mute' })] });
    await act(() => platform.appLifecycle.showOtherApp('Music'));
    platform.audioOutput.store.setState({ isMuted: true });

    await act(() => platform.appLifecycle.resumeApp());

    expect(screen.getByRole('button', { selected: true })).toHaveStyle({ backgroundColor: '#0B4FC2' });
  });

  test('stays unselected if Android refuses the speaker change', async () => {
    const { platform } = await renderApp({ buttons: [createButton({ type: 'speaker' })] });
    await act(() => platform.audioOutput.store.setState({ isSpeakerLocked: true }));

    await pressButton('Speaker');

    expect(screen.getByRole('button', { name: 'Speaker' })).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });
});
