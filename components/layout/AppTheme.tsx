import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { ThemeVariables } from '@/components/ui/ThemeVariables';
import { useStores } from '@/lib/hooks/useStores';
import { ColorSchemeContext } from '@/lib/hooks/useTheme';
import { type ColorScheme, palettes } from '@/lib/theme/palette';

function createNavigationTheme(colorScheme: ColorScheme) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, card, border, primary, foreground } = palettes[colorScheme];
  const colors = { ...baseTheme.colors, background, card, border, primary, text: foreground };
  return { ...baseTheme, colors };
}

/** Applies the theme setting to the screens, the navigator, the status bar and native views. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { services, settingsStore } = useStores();
  const theme = useStore(settingsStore, (state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const navigationTheme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);

  useEffect(() => {
    services.system.setNativeTheme(theme, palettes[colorScheme].background);
  }, [services, theme, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <ThemeVariables className="flex-1">
          <View className="flex-1 bg-background">{children}</View>
        </ThemeVariables>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
