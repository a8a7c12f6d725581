import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { SetupGate } from './components/setup-gate/SetupGate';
import { Surface, usePalette } from './components/theme/PaletteProvider';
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
import { CockpitScreen } from './screens/cockpit/CockpitScreen';
import { ColorEditorScreen } from './screens/colors/ColorEditorScreen';
import { ColorsScreen } from './screens/colors/ColorsScreen';
import { DayNightScreen } from './screens/day-night/DayNightScreen';
import { DiagnosticsScreen } from './screens/diagnostics/DiagnosticsScreen';
import { DockScreen } from './screens/dock/DockScreen';
import { BluetoothTriggerScreen } from './screens/dock-mode/BluetoothTriggerScreen';
import { DockingActionsScreen } from './screens/dock-mode/DockingActionsScreen';
import { DockingAppPickerScreen } from './screens/dock-mode/DockingAppPickerScreen';
import { MagnetTriggerScreen } from './screens/dock-mode/MagnetTriggerScreen';
import { TriggersScreen } from './screens/dock-mode/TriggersScreen';
import { ProScreen } from './screens/pro/ProScreen';
import type { RouteParams } from './screens/routes';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { UnitSettingsScreen } from './screens/settings/UnitSettingsScreen';
import { TripScreen } from './screens/trip/TripScreen';
import { VoiceHelpScreen } from './screens/voice-help/VoiceHelpScreen';
import { useNavigationBridge } from './useNavigationBridge';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactNode {
  const containerProps = useNavigationBridge();
  const { background } = usePalette('background');
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);

  return (
    <NavigationContainer {...containerProps} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group
          screenOptions={{ animation: 'none' }}
          screenLayout={({ children }) => <Surface name="background">{children}</Surface>}
        >
          <Stack.Screen name="Dock" component={DockScreen} />
          <Stack.Screen name="Cockpit" component={CockpitScreen} />
          <Stack.Screen name="Trip" component={TripScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={({ children }) => <SetupGate>{children}</SetupGate>}>
          <Stack.Screen name="Assign" component={AssignScreen} options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="AppPicker" component={AppPickerScreen} />
          <Stack.Screen name="ShortcutPicker" component={ShortcutPickerScreen} />
          <Stack.Screen name="WidgetPicker" component={WidgetPickerScreen} />
          <Stack.Screen name="DialForm" component={DialFormScreen} />
          <Stack.Screen name="DestinationForm" component={DestinationFormScreen} />
          <Stack.Screen name="MediaAccess" component={MediaAccessScreen} />

          <Stack.Screen name="ButtonEditor" component={ButtonEditorScreen} />
          <Stack.Screen name="ButtonOrder" component={ButtonOrderScreen} />

          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Triggers" component={TriggersScreen} />
          <Stack.Screen name="BluetoothTrigger" component={BluetoothTriggerScreen} />
          <Stack.Screen name="MagnetTrigger" component={MagnetTriggerScreen} />
          <Stack.Screen name="DockingActions" component={DockingActionsScreen} />
          <Stack.Screen name="DockingAppPicker" component={DockingAppPickerScreen} />
          <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
          <Stack.Screen name="AutoAnswerSettings" component={AutoAnswerScreen} />
          <Stack.Screen name="SmsReplySettings" component={SmsReplyScreen} />
          <Stack.Screen name="UnitSettings" component={UnitSettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="ImportSummary" component={ImportSummaryScreen} />
          <Stack.Screen name="About" component={AboutScreen} />

          <Stack.Screen name="VoiceHelp" component={VoiceHelpScreen} />

          <Stack.Screen name="Pro" component={ProScreen} />

          <Stack.Screen name="DayNight" component={DayNightScreen} />
          <Stack.Screen name="Colors" component={ColorsScreen} />
          <Stack.Screen name="ColorEditor" component={ColorEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
