import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../theme/themes';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useSetting('themePreference');
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
