import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppServices } from '../../hooks/useAppServices';
import { useSetting } from '../../hooks/useSetting';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../theme/themes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useAppServices();
  const preference = useSetting('themePreference');
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => device.setSystemUiTheme(preference), [device, preference]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
