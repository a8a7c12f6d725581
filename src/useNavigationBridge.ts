import {
  CommonActions,
  StackActions,
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { RouteRequest, ScreenKind } from './features/navigation/createNavigationService';
import type { RouteParams } from './screens/routes';
import { useServices } from './services/ServicesContext';

type ContainerRef = NavigationContainerRefWithCurrent<RouteParams>;

const DRIVING_SCREEN_KINDS: Partial<Record<string, ScreenKind>> = { Dock: 'dock', Cockpit: 'cockpit', Trip: 'trip' };

interface ContainerProps {
  ref: ContainerRef;
  onReady: () => void;
  onStateChange: () => void;
}

/** Opens the route directly above the Dock, because a spoken press can request it from another driving screen. */
function showRoute(containerRef: ContainerRef, request: RouteRequest): void {
  if (containerRef.canGoBack()) {
    // On the Dock itself, this would change nothing but still render the navigator.
    containerRef.dispatch(StackActions.popTo('Dock'));
  }
  if (request.name !== 'Dock') {
    containerRef.dispatch(CommonActions.navigate(request.name, request.params));
  }
}

/** Returns `NavigationContainer` props that report the current screen to the services and show the routes they request. */
export function useNavigationBridge(): ContainerProps {
  const { navigation } = useServices();
  const containerRef = useNavigationContainerRef<RouteParams>();

  const showRequestedRoute = useCallback(() => {
    const { routeRequest } = navigation.store.getState();
    if (routeRequest && containerRef.isReady()) {
      navigation.clearRouteRequest();
      showRoute(containerRef, routeRequest);
    }
  }, [containerRef, navigation]);

  useEffect(() => navigation.store.subscribe(showRequestedRoute), [navigation, showRequestedRoute]);
  useEffect(() => navigation.registerNavigator(), [navigation]);

  function reportScreenKind(): void {
    const routeName = containerRef.getCurrentRoute()?.name ?? 'Dock';
    navigation.setScreenKind(DRIVING_SCREEN_KINDS[routeName] ?? 'setup');
  }

  return {
    ref: containerRef,
    onReady: () => {
      reportScreenKind();
      showRequestedRoute();
    },
    onStateChange: reportScreenKind,
  };
}
