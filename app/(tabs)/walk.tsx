import { useStore } from 'zustand';

import { WelcomeScreen } from '@/components/dogs/WelcomeScreen';
import { TouchBlocker } from '@/components/ui/TouchBlocker';
import { BackgroundLocationDialog } from '@/components/walk/BackgroundLocationDialog';
import { WalkInProgress } from '@/components/walk/WalkInProgress';
import { WalkStart } from '@/components/walk/WalkStart';
import { useActiveDog } from '@/lib/hooks/useDogs';
import { useStores } from '@/lib/hooks/useStores';

export default function WalkScreen() {
  const activeDog = useActiveDog();
  const walk = useStore(useStores().walkStore, (state) => state.walk);
  if (!activeDog) return <WelcomeScreen />;
  return (
    <>
      {/* The key resets the picker to the active dog when that changes. */}
      {walk ? (
        <WalkInProgress walk={walk} />
      ) : (
        <WalkStart key={activeDog.id} activeDog={activeDog} />
      )}
      <BackgroundLocationDialog />
      <TouchBlocker key={walk?.state ?? 'idle'} />
    </>
  );
}
