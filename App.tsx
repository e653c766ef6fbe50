import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LocalizationProvider } from './src/components/providers/LocalizationProvider';
import { ThemeProvider } from './src/components/providers/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import { AppServicesContext } from './src/hooks/useAppServices';
import { RootNavigator } from './src/routes/RootNavigator';
import { AppCrashScreen } from './src/screens/fallback/AppCrashScreen';
import { NotConfiguredScreen } from './src/screens/fallback/NotConfiguredScreen';
import type { Services } from './src/services';
import { getAppServices } from './src/store/appServices';

function AppContent({ services }: { services: Services }): ReactElement {
  return (
    <AppServicesContext value={getAppServices(services)}>
      <ThemeProvider>
        <LocalizationProvider>
          {services.backend ? <RootNavigator /> : <NotConfiguredScreen />}
          <ToastHost />
        </LocalizationProvider>
      </ThemeProvider>
    </AppServicesContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary fallback={<AppCrashScreen device={services.device} />}>
          <AppContent services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
