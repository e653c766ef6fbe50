import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';
import { DARK_COLORS, LIGHT_COLORS, RADII, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tw: TailwindFn;
}

// One twrnc instance per theme: the `dark:` prefix would not update memoized components.
function createTheme(colors: Colors, isDark: boolean): Theme {
  const borderRadius = Object.fromEntries(
    Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
  );
  return { isDark, colors, tw: create({ theme: { colors, extend: { borderRadius } } }) };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
