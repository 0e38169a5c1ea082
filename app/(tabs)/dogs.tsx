import { router } from 'expo-router';

import { DogCard } from '@/components/dogs/DogCard';
import { WelcomeScreen } from '@/components/dogs/WelcomeScreen';
import { ScrollContent, TabScreen } from '@/components/layout/Screen';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { useActiveDog, useDogs } from '@/lib/hooks/useDogs';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export default function DogsScreen() {
  const { clickerStore } = useStores();
  const { t } = useLocale();
  const dogs = useDogs();
  const activeDog = useActiveDog();
  const reportFailure = useFailureToast();
  if (!activeDog) return <WelcomeScreen />;
  return (
    <TabScreen title={t('tabs.dogs')}>
      {/* The bottom padding lets the last card scroll clear of the floating button. */}
      <ScrollContent contentContainerClassName="pb-24">
        {dogs.map((dog) => (
          <DogCard
            key={dog.id}
            dog={dog}
            isActive={dog.id === activeDog.id}
            onPress={() => reportFailure(clickerStore.getState().switchDog(dog.id))}
          />
        ))}
      </ScrollContent>
      <FloatingAddButton label={t('dogs.add')} onPress={() => router.navigate('/dog/new')} />
    </TabScreen>
  );
}
