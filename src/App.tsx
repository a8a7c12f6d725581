import { I18nProvider } from '@lingui/react';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NoticeBanner } from './components/notices/NoticeBanner';
import { PaletteProvider } from './components/theme/PaletteProvider';
import { DialCountdownOverlay } from './components/voice/DialCountdownOverlay';
import { WindowEffects } from './components/window/WindowEffects';
import { RootNavigator } from './RootNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { startServices } from './services/startServices';

function AppContent(): ReactNode {
  const services = useServices();
  const { status, databaseProblem } = useStore(services.startupStore);

  switch (status) {
    case 'starting':
      return null;
    case 'failed':
      return <RecoveryScreen databaseProblem={databaseProblem} onRetry={() => void startServices(services)} />;
    case 'ready':
      return (
        <PaletteProvider>
          <RootNavigator />
          <NoticeBanner />
          <DialCountdownOverlay />
          <WindowEffects />
        </PaletteProvider>
      );
  }
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ErrorBoundary
              onError={(error) => services.errors.reportError(error)}
              fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRetry={resetErrorBoundary} />}
            >
              <AppContent />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nProvider>
    </ServicesContext>
  );
}
