import { router } from 'expo-router';
import PawPrint from 'lucide-react-native/icons/paw-print';

import { DogOptionRow } from '@/components/dogs/DogChoices';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDogs } from '@/lib/hooks/useDogs';
import { useHistoryFilter } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';

export default function HistoryDogSheet() {
  const { t } = useLocale();
  const dogs = useDogs();
  const { filter, updateFilter } = useHistoryFilter();

  function chooseDog(dogId: string | null) {
    router.back();
    updateFilter({ dogId });
  }

  return (
    <Sheet title={t('history.filterDogTitle')}>
      <ListCard role="radiogroup">
        <OptionRow
          leading={<IconTile icon={PawPrint} tone="primary" isLarge />}
          title={t('common.allDogs')}
          isSelected={filter.dogId === null}
          onPress={() => chooseDog(null)}
        />
        {dogs.map((dog) => (
          <DogOptionRow
            key={dog.id}
            dog={dog}
            isSelected={dog.id === filter.dogId}
            onPress={() => chooseDog(dog.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
