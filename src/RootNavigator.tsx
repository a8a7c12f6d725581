import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { SetupGate } from './components/setup-gate/SetupGate';
import { Surface, usePalette } from './components/theme/PaletteProvider';
import { CockpitScreen } from './screens/cockpit/CockpitScreen';
import { DockScreen } from './screens/dock/DockScreen';
import type { RouteParams } from './screens/routes';
import { TripScreen } from './screens/trip/TripScreen';
import type * as SetupScreensModule from './setupScreens';
import { useNavigationBridge } from './useNavigationBridge';

const Stack = createNativeStackNavigator<RouteParams>();

/** Evaluates the set-up screens and their libraries when the first of them opens, and not at start. */
function loadSetupScreens(): typeof SetupScreensModule.SETUP_SCREENS {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` is synchronous.
  return (require('./setupScreens') as typeof SetupScreensModule).SETUP_SCREENS;
}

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
          <Stack.Screen
            name="Assign"
            getComponent={() => loadSetupScreens().AssignScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="AppPicker" getComponent={() => loadSetupScreens().AppPickerScreen} />
          <Stack.Screen name="ShortcutPicker" getComponent={() => loadSetupScreens().ShortcutPickerScreen} />
          <Stack.Screen name="WidgetPicker" getComponent={() => loadSetupScreens().WidgetPickerScreen} />
          <Stack.Screen name="DialForm" getComponent={() => loadSetupScreens().DialFormScreen} />
          <Stack.Screen name="DestinationForm" getComponent={() => loadSetupScreens().DestinationFormScreen} />
          <Stack.Screen name="MediaAccess" getComponent={() => loadSetupScreens().MediaAccessScreen} />

          <Stack.Screen name="ButtonEditor" getComponent={() => loadSetupScreens().ButtonEditorScreen} />
          <Stack.Screen name="ButtonOrder" getComponent={() => loadSetupScreens().ButtonOrderScreen} />

          <Stack.Screen name="Settings" getComponent={() => loadSetupScreens().SettingsScreen} />
          <Stack.Screen name="Triggers" getComponent={() => loadSetupScreens().TriggersScreen} />
          <Stack.Screen name="BluetoothTrigger" getComponent={() => loadSetupScreens().BluetoothTriggerScreen} />
          <Stack.Screen name="MagnetTrigger" getComponent={() => loadSetupScreens().MagnetTriggerScreen} />
          <Stack.Screen name="DockingActions" getComponent={() => loadSetupScreens().DockingActionsScreen} />
          <Stack.Screen name="DockingAppPicker" getComponent={() => loadSetupScreens().DockingAppPickerScreen} />
          <Stack.Screen name="Diagnostics" getComponent={() => loadSetupScreens().DiagnosticsScreen} />
          <Stack.Screen name="AutoAnswerSettings" getComponent={() => loadSetupScreens().AutoAnswerScreen} />
          <Stack.Screen name="SmsReplySettings" getComponent={() => loadSetupScreens().SmsReplyScreen} />
          <Stack.Screen name="UnitSettings" getComponent={() => loadSetupScreens().UnitSettingsScreen} />
          <Stack.Screen name="Backup" getComponent={() => loadSetupScreens().BackupScreen} />
          <Stack.Screen name="ImportSummary" getComponent={() => loadSetupScreens().ImportSummaryScreen} />
          <Stack.Screen name="About" getComponent={() => loadSetupScreens().AboutScreen} />

          <Stack.Screen name="VoiceHelp" getComponent={() => loadSetupScreens().VoiceHelpScreen} />

          <Stack.Screen name="Pro" getComponent={() => loadSetupScreens().ProScreen} />

          <Stack.Screen name="DayNight" getComponent={() => loadSetupScreens().DayNightScreen} />
          <Stack.Screen name="Colors" getComponent={() => loadSetupScreens().ColorsScreen} />
          <Stack.Screen name="ColorEditor" getComponent={() => loadSetupScreens().ColorEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
