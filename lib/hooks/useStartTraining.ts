import { router } from 'expo-router';

import { useFailureToast } from './useFailureToast';
import { useStores } from './useStores';

/** Returns a handler that opens the Clicker for `dogId`, or for the active dog when it is null. */
export function useStartTraining(dogId: string | null): () => void {
  const { clickerStore } = useStores();
  const reportFailure = useFailureToast();
  return function startTraining() {
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
    if (dogId !== null) reportFailure(clickerStore.getState().switchDog(dogId));
  };
}
