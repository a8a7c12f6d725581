import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedBackup } from '../features/backup/createBackupService';
import type { Button, SlotPosition } from '../features/buttons/Button';
import type { CockpitParams } from '../features/navigation/createNavigationService';
import type { ColorElement, ThemeName } from '../features/theme/ThemeColors';

/** The routes behind `SetupGate`. `SETUP_SCREENS` has a component for each. */
export const SETUP_ROUTE_NAMES = [
  'About',
  'AppPicker',
  'Assign',
  'AutoAnswer',
  'Backup',
  'BluetoothTrigger',
  'ButtonEditor',
  'ButtonOrder',
  'ColorEditor',
  'Colors',
  'DayNight',
  'DestinationForm',
  'Diagnostics',
  'DialForm',
  'DockingActions',
  'DockingAppPicker',
  'ImportSummary',
  'MagnetTrigger',
  'MediaAccess',
  'Pro',
  'Settings',
  'ShortcutPicker',
  'SmsReply',
  'Triggers',
  'UnitSettings',
  'VoiceHelp',
  'WidgetPicker',
] as const;

export type SetupRouteName = (typeof SETUP_ROUTE_NAMES)[number];

type RouteName = 'Dock' | 'Cockpit' | 'Trip' | SetupRouteName;

/** A route that is not listed here has no parameters. */
interface ParamsByRouteName {
  AppPicker: SlotPosition;
  Assign: SlotPosition;
  ButtonEditor: { button: Button };
  Cockpit: CockpitParams;
  ColorEditor: { themeName: ThemeName; element: ColorElement };
  DestinationForm: SlotPosition;
  DialForm: SlotPosition;
  ImportSummary: PickedBackup;
  MediaAccess: SlotPosition;
  /** With `widgetPosition`, the screen offers the widget picker once Pro is active. */
  Pro: { widgetPosition: SlotPosition } | undefined;
  ShortcutPicker: SlotPosition;
  WidgetPicker: SlotPosition;
}

export type RouteParams = {
  [Name in RouteName]: Name extends keyof ParamsByRouteName ? ParamsByRouteName[Name] : undefined;
};

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
