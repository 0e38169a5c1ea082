import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { DialogHost } from '@/components/ui/DialogHost';
import { useStores } from '@/lib/hooks/useStores';

import { AppTheme } from './AppTheme';
import { ToastHost } from './ToastHost';

const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

/** Keeps the splash screen up until the font and the theme are known, so that nothing flashes. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { appStore, services } = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoading = useStore(appStore, (state) => state.status === 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && !isDataLoading;

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [services, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <DialogHost>{children}</DialogHost>
          <ToastHost />
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
