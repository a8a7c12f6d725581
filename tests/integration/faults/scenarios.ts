import { act } from '@testing-library/react-native';

import { SAMPLE_PHOTO_BASE64 } from '../../../dev/fakes/createFakeImageStore';
import { PLAYLIST_INTENT_URI } from '../../../dev/fakes/createFakeIntentLauncher';
import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { PLAYER_PROVIDER } from '../../../dev/fakes/createFakeWidgetHost';
import type { Services } from '../../../src/services/Services';
import { createBackupText, EMBEDDED_PHOTO, importText } from '../../support/backups';
import { CALCULATOR_ACTION, createButton } from '../../support/createButton';
import { holdSpeed } from '../../support/driving';
import { createWidget, PRO_PURCHASE } from '../../support/pro';
import { advanceTime } from '../../support/renderApp';
import type { TestSetup } from '../../support/startTestServices';
import { pressButton, pressRow, selectMenuItem } from '../../support/userActions';
import { sayPhrase, swipeDown } from '../../support/voiceActions';

/** A way to make the app call a platform method. */
interface Scenario extends TestSetup {
  /** Runs before the start. */
  preparePlatform?: (platform: FakePlatform) => void;
  /** Runs once the Dock is shown. */
  runSteps?: (app: { platform: FakePlatform; services: Services }) => Promise<unknown>;
}

const DIAL_ACTION = { type: 'dial', name: 'Office', phoneNumber: '+493023125000' };
const SHORTCUT_ACTION = { type: 'appShortcut', name: 'Work', packageName: 'com.example.maps', shortcutId: 'work' };
const HOME_ROLE = { permissions: { homeRole: 'granted' } };

function createPressScenario(action, setup: Scenario = {}): Scenario {
  return { ...setup, buttons: [createButton(action, { label: 'Target' })], runSteps: () => pressButton(/Target/) };
}

function createSettingsScenario(rowTitles: string[], setup: Scenario = {}): Scenario {
  async function runSteps() {
    await selectMenuItem('Settings');
    for (const rowTitle of rowTitles) {
      await pressRow(rowTitle);
    }
  }
  return { ...setup, runSteps };
}

function createAssignScenario(rowTitle: string): Scenario {
  async function runSteps() {
    await pressButton('Empty button 1');
    await pressButton(rowTitle);
  }
  return { runSteps };
}

function createServiceScenario(callService: (services: Services) => unknown, setup: Scenario = {}): Scenario {
  return { ...setup, runSteps: ({ services }) => act(() => callService(services)) };
}

export const START: Scenario = {};
export const APP_PICKER = createAssignScenario('App');
export const APP_PRESS = createPressScenario(CALCULATOR_ACTION, {
  settings: { clickSound: true, clickVibration: true },
});
export const MUTE_PRESS = createPressScenario({ type: 'mute' });
export const VOLUME_PRESS = createPressScenario({ type: 'volumeUp' });
export const SPEAKER_PRESS = createPressScenario({ type: 'speaker' });
export const EXIT_PRESS = createPressScenario({ type: 'exit' });
export const VOICE_COMMAND_PRESS = createPressScenario({ type: 'voiceCommand' });
export const EXIT_AS_HOME_APP = createPressScenario({ type: 'exit' }, HOME_ROLE);
export const DESTINATION_PRESS = createPressScenario({ type: 'destination', name: 'Work', destination: 'Berlin' });
export const PLAYBACK_PRESS = createPressScenario(
  { type: 'playPause' },
  { permissions: { notificationAccess: 'granted' } },
);
export const DIRECT_DIAL = createPressScenario(DIAL_ACTION, { permissions: { placeCalls: 'granted' } });
export const DIAL_WITHOUT_PERMISSION = createPressScenario(DIAL_ACTION, { permissions: { placeCalls: 'blocked' } });
export const CONTACT_PICKER = createServiceScenario(({ dial }) => dial.pickContactNumber());
export const PERMISSION_REQUEST = createServiceScenario(({ permissions }) => permissions.requestPermission('sms'));
export const SYSTEM_SETTINGS = createServiceScenario(({ permissions }) => permissions.openSettings('sms'));
export const SETTING_CHANGE = createServiceScenario(({ settings }) => settings.updateSettings({ pageCount: 2 }));
export const MAGNET_SETTINGS = createSettingsScenario(['Start with', 'Magnet']);
export const BLUETOOTH_SETTINGS = createSettingsScenario(['Start with', 'Bluetooth', 'Bluetooth settings'], {
  permissions: { bluetooth: 'granted' },
});

export const SHORTCUT_PICKER = createAssignScenario('Shortcut');
export const SHORTCUT_CREATION = createServiceScenario(async ({ shortcuts }) => {
  const provider = (await shortcuts.listShortcuts()).find((shortcut) => 'className' in shortcut);
  await shortcuts.createProviderAction(provider);
});
export const INTENT_SHORTCUT_PRESS = createPressScenario({
  type: 'intentShortcut',
  name: 'Road trip',
  packageName: 'com.example.music',
  intentUri: PLAYLIST_INTENT_URI,
});
export const SHORTCUT_PRESS = createPressScenario(SHORTCUT_ACTION, HOME_ROLE);
export const WITHDRAWN_SHORTCUT_PRESS = createPressScenario({ ...SHORTCUT_ACTION, shortcutId: 'gym' }, HOME_ROLE);

export const UNREFERENCED_RESOURCES: Scenario = {
  preparePlatform({ imageStore, widgetHost }) {
    imageStore.store.setState({ base64ByImageId: { photo: SAMPLE_PHOTO_BASE64 } });
    widgetHost.store.setState({ bindings: { 7: PLAYER_PROVIDER.componentName } });
  },
};
export const IMAGE_PICKER = createServiceScenario(({ buttonEditor }) =>
  buttonEditor.createDraft(createButton({ type: 'exit' })).pickGalleryImage(),
);
export const BACKUP_EXPORT = createServiceScenario(({ backups }) => backups.exportSetup(), {
  buttons: [createButton({ type: 'exit' }, { image: { kind: 'gallery', imageId: 'photo' } })],
});
export const BACKUP_IMPORT: Scenario = {
  runSteps: (app) => act(() => importText(app, createBackupText({ buttons: [{ image: EMBEDDED_PHOTO }] }))),
};

export const AD_CONSENT: Scenario = {
  preparePlatform: ({ adNetwork }) => adNetwork.store.setState({ isConsentRegion: true }),
};
export const AD_PRIVACY_OPTIONS = createServiceScenario(({ ads }) => ads.showPrivacyOptions());
export const PRO_SCREEN = createServiceScenario(({ navigation }) => navigation.requestRoute({ name: 'Pro' }));
export const PURCHASE = createServiceScenario(({ pro }) => pro.buyPro());
export const BOUND_WIDGET: Scenario = {
  buttons: [createWidget(7)],
  preparePlatform({ billing, widgetHost }) {
    billing.store.setState({ purchases: [PRO_PURCHASE] });
    widgetHost.store.setState({ bindings: { 7: PLAYER_PROVIDER.componentName } });
  },
};
export const WIDGET_PICKER = createServiceScenario(({ widgets }) => widgets.listProviders());
export const WIDGET_ASSIGNMENT = createServiceScenario(
  ({ widgets }) => widgets.assignWidget({ pageIndex: 0, slotIndex: 1 }, PLAYER_PROVIDER),
  BOUND_WIDGET,
);

export const DOCKING_IN_BACKGROUND: Scenario = {
  settings: { triggerOnPower: true, dockingVolume: 0.8 },
  permissions: { notifications: 'granted' },
  async runSteps({ platform }) {
    await act(() => platform.appLifecycle.showOtherApp('Maps'));
    await act(() => platform.dockWatcher.setPowerConnected(true));
    await advanceTime(10_000);
    await act(() => platform.appLifecycle.resumeApp());
  },
};
export const POWER_INTERRUPTION: Scenario = {
  settings: { triggerOnPower: true },
  async runSteps({ platform }) {
    await act(() => platform.dockWatcher.setPowerConnected(true));
    await act(() => platform.dockWatcher.setPowerConnected(false));
    await advanceTime(10_000);
    await act(() => platform.dockWatcher.setPowerConnected(true));
  },
};
export const UNLOCK_REQUEST = createServiceScenario(({ lockScreen }) => lockScreen.requestUnlock());

function createDockedScenario(emitEvents: (platform: FakePlatform) => unknown, setup: Scenario): Scenario {
  async function runSteps({ platform, services }) {
    await act(() => services.dockMode.startDockMode());
    await act(() => emitEvents(platform));
  }
  return { ...setup, runSteps };
}

export const SPEEDING = createDockedScenario((platform) => holdSpeed(platform, 150, 5), {
  settings: { speedAlert: true },
});
export const INCOMING_CALL = createDockedScenario(({ telephony }) => telephony.receiveCall(), {
  settings: { autoAnswer: true },
  permissions: { answerCalls: 'granted' },
});
export const INCOMING_SMS = createDockedScenario(({ smsMessenger }) => smsMessenger.receiveMessage('+491713920012'), {
  settings: { smsReply: true },
  permissions: { sms: 'granted' },
});

export const VOICE_START: Scenario = { permissions: { microphone: 'granted' }, runSteps: swipeDown };
export const VOICE_DIAL_THEN_STOP: Scenario = {
  ...VOICE_START,
  buttons: [createButton(DIAL_ACTION)],
  async runSteps({ platform }) {
    await swipeDown();
    await sayPhrase(platform, 'one');
    await act(() => platform.microphoneService.pressStop());
  },
};
export const VOICE_NETWORK_ERROR: Scenario = {
  ...VOICE_START,
  async runSteps({ platform }) {
    await swipeDown();
    await act(() => platform.speechRecognizer.emitEnd('network'));
  },
};
export const SPEECH_PACK_DOWNLOAD = createServiceScenario(({ speechSupport }) => speechSupport.downloadPack('de'));
