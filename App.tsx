import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LocalizationProvider } from './src/components/providers/LocalizationProvider';
import { ThemeProvider } from './src/components/providers/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import { AppServicesContext } from './src/hooks/useAppServices';
import { RootNavigator } from './src/routes/RootNavigator';
import { NotConfiguredScreen } from './src/screens/fallback/NotConfiguredScreen';
import type { Services } from './src/services';
import { getAppServices } from './src/store/appServices';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppServicesContext value={getAppServices(services)}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <LocalizationProvider>
              {services.backend ? <RootNavigator /> : <NotConfiguredScreen />}
              <ToastHost />
            </LocalizationProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppServicesContext>
  );
}
