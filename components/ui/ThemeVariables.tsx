import { vars } from 'nativewind';
import { use } from 'react';
import { View, type ViewProps } from 'react-native';

import { ColorSchemeContext } from '@/lib/hooks/useTheme';
import { type Palette, palettes } from '@/lib/theme/palette';

function createVariables(palette: Palette) {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
  );
}

const variablesByScheme = {
  light: createVariables(palettes.light),
  dark: createVariables(palettes.dark),
};

/** Defines the colour variables that the Tailwind classes inside it refer to. */
export function ThemeVariables(props: Omit<ViewProps, 'style'>) {
  return <View style={variablesByScheme[use(ColorSchemeContext)]} {...props} />;
}
