import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { SetupGate } from './components/setup-gate/SetupGate';
import { Surface, usePalette } from './components/theme/PaletteProvider';
import { CockpitScreen } from './screens/cockpit/CockpitScreen';
import { DockScreen } from './screens/dock/DockScreen';
import { SETUP_ROUTE_NAMES, type RouteParams, type ScreenProps, type SetupRouteName } from './screens/routes';
import { TripScreen } from './screens/trip/TripScreen';
import type * as SetupScreensModule from './setupScreens';
import { useNavigationBridge } from './useNavigationBridge';

const Stack = createNativeStackNavigator<RouteParams>();

const SETUP_ROUTE_OPTIONS: Partial<Record<SetupRouteName, NativeStackNavigationOptions>> = {
  Assign: { animation: 'slide_from_bottom' },
};

/** Evaluates the set-up screens and their libraries when the first of them opens, and not at start. */
function loadSetupScreen<Name extends SetupRouteName>(name: Name): ComponentType<ScreenProps<Name>> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` is synchronous.
  const { SETUP_SCREENS } = require('./setupScreens') as typeof SetupScreensModule;
  return SETUP_SCREENS[name];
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
          {SETUP_ROUTE_NAMES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={() => loadSetupScreen(name)}
              options={SETUP_ROUTE_OPTIONS[name]}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
