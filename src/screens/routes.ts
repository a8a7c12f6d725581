import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedBackup } from '../features/backup/createBackupService';
import type { Button, SlotPosition } from '../features/buttons/Button';
import type { CockpitParams } from '../features/navigation/createNavigationService';
import type { ColorElement, ThemeName } from '../features/theme/ThemeColors';

/** The routes on which the user chooses the target of a new button. */
export type PickerRouteName =
  'AppPicker' | 'ShortcutPicker' | 'WidgetPicker' | 'DialForm' | 'DestinationForm' | 'MediaAccess';

/** The parameters of each route. */
export type RouteParams = Record<PickerRouteName, SlotPosition> & {
  Dock: undefined;
  Cockpit: CockpitParams;
  Trip: undefined;

  Assign: SlotPosition;
  ButtonEditor: { button: Button };
  ButtonOrder: undefined;

  Settings: undefined;
  Triggers: undefined;
  BluetoothTrigger: undefined;
  MagnetTrigger: undefined;
  DockingActions: undefined;
  DockingAppPicker: undefined;
  Diagnostics: undefined;
  AutoAnswerSettings: undefined;
  SmsReplySettings: undefined;
  UnitSettings: undefined;
  Backup: undefined;
  ImportSummary: PickedBackup;
  About: undefined;

  VoiceHelp: undefined;

  /** With `widgetPosition`, the screen leads on to the widget picker once Pro is active. */
  Pro: { widgetPosition: SlotPosition } | undefined;

  DayNight: undefined;
  Colors: undefined;
  ColorEditor: { themeName: ThemeName; element: ColorElement };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
