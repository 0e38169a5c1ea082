import { createContext, use } from 'react';

import { type ColorScheme, type Palette, palettes } from '@/lib/theme/palette';

/** The scheme in effect, after the theme setting and the system's scheme are combined. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
