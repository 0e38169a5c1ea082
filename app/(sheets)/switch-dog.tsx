import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { DogOptionRow } from '@/components/dogs/DogChoices';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveDog, useDogs } from '@/lib/hooks/useDogs';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export default function SwitchDogSheet() {
  const { clickerStore } = useStores();
  const { t } = useLocale();
  const dogs = useDogs();
  const activeDog = useActiveDog();
  const reportFailure = useFailureToast();

  function chooseDog(dogId: string) {
    router.back();
    reportFailure(clickerStore.getState().switchDog(dogId));
  }

  return (
    <Sheet title={t('dogs.switchTitle')}>
      <ListCard role="radiogroup">
        {dogs.map((dog) => (
          <DogOptionRow
            key={dog.id}
            dog={dog}
            isSelected={dog.id === activeDog?.id}
            onPress={() => chooseDog(dog.id)}
          />
        ))}
      </ListCard>
      <Button
        variant="link"
        icon={Plus}
        label={t('dogs.add')}
        onPress={() => router.replace('/dog/new')}
      />
    </Sheet>
  );
}
