import { createContext, use } from 'react';

import { darkColors, lightColors, type Palette } from '@/assets/theme';

type ColorScheme = 'dark' | 'light';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colors: Palette; scheme: ColorScheme } {
  const scheme = use(ColorSchemeContext);
  return { colors: scheme === 'dark' ? darkColors : lightColors, scheme };
}
