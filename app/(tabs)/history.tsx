import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { DogMenuButton } from '@/components/dogs/DogMenuButton';
import { WelcomeScreen } from '@/components/dogs/WelcomeScreen';
import { HistoryContent } from '@/components/history/HistoryContent';
import { HistoryGate } from '@/components/history/HistoryGate';
import { TabScreen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useDog, useDogs } from '@/lib/hooks/useDogs';
import { useHistoryFilter } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';

export default function HistoryScreen() {
  const { t } = useLocale();
  const dogs = useDogs();
  const filteredDog = useDog(useHistoryFilter().filter.dogId);
  if (dogs.length === 0) return <WelcomeScreen />;
  return (
    <TabScreen
      title={t('tabs.history')}
      left={
        <DogMenuButton
          dogs={filteredDog ? [filteredDog] : dogs}
          label={t('history.filterDog', { name: filteredDog?.name ?? t('common.allDogs') })}
          onPress={() => router.navigate('/history-dog')}
        />
      }
      right={
        <IconButton
          icon={Plus}
          label={t('history.add')}
          color="primary"
          iconSize={24}
          onPress={() => router.navigate('/add-entry')}
        />
      }
    >
      <HistoryGate>
        <HistoryContent />
      </HistoryGate>
    </TabScreen>
  );
}
