import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { KeyboardFrame } from '../components/layout/KeyboardFrame';
import { AccountServicesContext } from '../hooks/useAccountServices';
import { useAppServices } from '../hooks/useAppServices';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useTheme } from '../theme/themes';
import { AccountNavigator } from './AccountNavigator';
import { navigationRef } from './navigationRef';
import { renderScreenLayout } from './ScreenLayout';
import type { RouteParameters } from './types';

const Stack = createNativeStackNavigator<RouteParameters>();

export function RootNavigator(): ReactElement {
  const { tw, colors, isDark } = useTheme();
  const accountServices = useStore(useAppServices().accountServicesStore);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <KeyboardFrame scope="app" style={tw`flex-1 bg-background`}>
      <NavigationContainer
        key={accountServices?.storage.userId}
        ref={navigationRef}
        theme={navigationTheme}>
        {accountServices ? (
          <AccountServicesContext value={accountServices}>
            <QueryClientProvider client={accountServices.queryClient}>
              <AccountNavigator />
            </QueryClientProvider>
          </AccountServicesContext>
        ) : (
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </Stack.Navigator>
        )}
      </NavigationContainer>
    </KeyboardFrame>
  );
}
