import type { ComponentType } from 'react';

import { AboutScreen } from './screens/about/AboutScreen';
import { AppPickerScreen } from './screens/assign/AppPickerScreen';
import { AssignScreen } from './screens/assign/AssignScreen';
import { DestinationFormScreen } from './screens/assign/DestinationFormScreen';
import { DialFormScreen } from './screens/assign/DialFormScreen';
import { MediaAccessScreen } from './screens/assign/MediaAccessScreen';
import { ShortcutPickerScreen } from './screens/assign/ShortcutPickerScreen';
import { WidgetPickerScreen } from './screens/assign/WidgetPickerScreen';
import { AutoAnswerScreen } from './screens/auto-response/AutoAnswerScreen';
import { SmsReplyScreen } from './screens/auto-response/SmsReplyScreen';
import { BackupScreen } from './screens/backup/BackupScreen';
import { ImportSummaryScreen } from './screens/backup/ImportSummaryScreen';
import { ButtonEditorScreen } from './screens/button-editor/ButtonEditorScreen';
import { ButtonOrderScreen } from './screens/button-order/ButtonOrderScreen';
import { ColorEditorScreen } from './screens/colors/ColorEditorScreen';
import { ColorsScreen } from './screens/colors/ColorsScreen';
import { DayNightScreen } from './screens/day-night/DayNightScreen';
import { DiagnosticsScreen } from './screens/diagnostics/DiagnosticsScreen';
import { BluetoothTriggerScreen } from './screens/dock-mode/BluetoothTriggerScreen';
import { DockingActionsScreen } from './screens/dock-mode/DockingActionsScreen';
import { DockingAppPickerScreen } from './screens/dock-mode/DockingAppPickerScreen';
import { MagnetTriggerScreen } from './screens/dock-mode/MagnetTriggerScreen';
import { TriggersScreen } from './screens/dock-mode/TriggersScreen';
import { ProScreen } from './screens/pro/ProScreen';
import type { ScreenProps, SetupRouteName } from './screens/routes';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { UnitSettingsScreen } from './screens/settings/UnitSettingsScreen';
import { VoiceHelpScreen } from './screens/voice-help/VoiceHelpScreen';

/** The screens that the Dock does not need. A static import of this file would evaluate them at start. */
export const SETUP_SCREENS: { [Name in SetupRouteName]: ComponentType<ScreenProps<Name>> } = {
  About: AboutScreen,
  AppPicker: AppPickerScreen,
  Assign: AssignScreen,
  AutoAnswer: AutoAnswerScreen,
  Backup: BackupScreen,
  BluetoothTrigger: BluetoothTriggerScreen,
  ButtonEditor: ButtonEditorScreen,
  ButtonOrder: ButtonOrderScreen,
  ColorEditor: ColorEditorScreen,
  Colors: ColorsScreen,
  DayNight: DayNightScreen,
  DestinationForm: DestinationFormScreen,
  Diagnostics: DiagnosticsScreen,
  DialForm: DialFormScreen,
  DockingActions: DockingActionsScreen,
  DockingAppPicker: DockingAppPickerScreen,
  ImportSummary: ImportSummaryScreen,
  MagnetTrigger: MagnetTriggerScreen,
  MediaAccess: MediaAccessScreen,
  Pro: ProScreen,
  Settings: SettingsScreen,
  ShortcutPicker: ShortcutPickerScreen,
  SmsReply: SmsReplyScreen,
  Triggers: TriggersScreen,
  UnitSettings: UnitSettingsScreen,
  VoiceHelp: VoiceHelpScreen,
  WidgetPicker: WidgetPickerScreen,
};
