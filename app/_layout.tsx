import '@/global.css';

import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/layout/AppFrame';
import { ProblemScreen } from '@/components/layout/ProblemScreens';
import { useStores } from '@/lib/hooks/useStores';

/** The tabs stay under a deep link, so that Back always has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = { headerShown: false };
const SHEET_OPTIONS = {
  ...SCREEN_OPTIONS,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout() {
  const { status, loadData } = useStore(useStores().appStore);
  return (
    <AppFrame>
      {status === 'readFailed' || status === 'newerFormat' ? (
        <ProblemScreen problem={status} onRetry={loadData} />
      ) : (
        <Stack
          screenOptions={({ route }) =>
            route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : SCREEN_OPTIONS
          }
        />
      )}
    </AppFrame>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <ProblemScreen problem="crash" onRetry={retry} />
    </AppFrame>
  );
}
