import { createContext, use } from 'react';

import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.light);

/** For props that take a colour value. Views and text use the utility classes instead. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
