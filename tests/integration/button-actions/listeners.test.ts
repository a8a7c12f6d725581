import { createButton } from '../../support/createButton';
import { startTestServices } from '../../support/startTestServices';

async function showDock(type, notificationAccess = 'granted') {
  const context = await startTestServices({
    buttons: [createButton({ type }, { slotIndex: 5 })],
    settings: { pageCount: 2 },
    permissions: { notificationAccess },
  });
  context.services.navigation.setScreenKind('dock');
  return context;
}

describe.each([
  { type: 'mute', source: 'audioOutput' },
  { type: 'nowPlaying', source: 'mediaPlayers' },
])('the $source listener', ({ type, source }) => {
  test(`runs while a ${type} button is visible`, async () => {
    const { platform } = await showDock(type);

    expect(platform[source].getListenerCount()).toBe(1);
  });

  test('does not run for a button that shows no state', async () => {
    const { platform } = await showDock('nextTrack');

    expect(platform[source].getListenerCount()).toBe(0);
  });

  test.each([
    ['another page is shown', ({ services }) => services.navigation.showPage(1)],
    ['another screen is shown', ({ services }) => services.navigation.setScreenKind('cockpit')],
    ['another app is in front', ({ platform }) => platform.appLifecycle.showOtherApp('Maps')],
    ['a lower count hides the button', ({ services }) => services.settings.updateSettings({ buttonsPerPage: 4 })],
  ])('stops when %s', async (_, hideButton) => {
    const context = await showDock(type);

    await hideButton(context);

    expect(context.platform[source].getListenerCount()).toBe(0);
  });
});

test('no media session listener runs without notification access', async () => {
  const { platform } = await showDock('playPause', 'denied');

  expect(platform.mediaPlayers.getListenerCount()).toBe(0);
});
