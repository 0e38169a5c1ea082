import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from './useStores';
import { useOpenSheetWhen } from './useStoreSheet';

/** The navigation that a walk or a session causes, whichever screen is showing. */
export function useActivityNavigation(): void {
  const { services, clickerStore, walkStore } = useStores();
  const isTabShowing = useSegments()[0] === '(tabs)';

  const isWalkRecovered = useStore(walkStore, (state) => state.isRecovered);
  useEffect(() => {
    if (isWalkRecovered) router.navigate('/walk');
  }, [isWalkRecovered]);

  // A tap on the Android notification is a plain launch, which looks like any other return.
  const showActiveWalk = useEffectEvent((isForeground: boolean) => {
    const isWalking = walkStore.getState().walk?.state === 'active';
    const isTraining = clickerStore.getState().draft !== null;
    if (isForeground && isWalking && isTabShowing && !isTraining) router.navigate('/walk');
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return services.system.addForegroundListener((isForeground) => showActiveWalk(isForeground));
  }, [services]);

  const isSessionSummaryOpen = useStore(clickerStore, (state) => state.summary !== null);
  const isWalkSummaryOpen = useStore(walkStore, (state) => state.isSummaryOpen);
  useOpenSheetWhen(isSessionSummaryOpen, '/session-summary');
  useOpenSheetWhen(isWalkSummaryOpen, '/walk-summary');
}
