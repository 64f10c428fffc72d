import { createContext, use } from 'react';

import { PALETTES } from '../constants/theme';

const LIGHT_THEME = { colors: PALETTES.light, isDark: false };
const DARK_THEME = { colors: PALETTES.dark, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ colorScheme, children }) {
  return <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
