import { router } from 'expo-router';

import { DogProfile } from '@/components/dogs/DogProfile';
import { HistoryGate } from '@/components/history/HistoryGate';
import { HeaderAction } from '@/components/layout/Header';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { StackScreen } from '@/components/layout/Screen';
import { useRouteDog } from '@/lib/hooks/useRouteDog';
import { useLocale } from '@/lib/hooks/useSettings';

export default function DogProfileScreen() {
  const { t } = useLocale();
  const dog = useRouteDog();
  if (!dog) return <NotFoundScreen />;
  return (
    <StackScreen
      right={
        <HeaderAction
          label={t('common.edit')}
          onPress={() => router.navigate(`/dog/${dog.id}/edit`)}
        />
      }
    >
      <HistoryGate>
        <DogProfile dog={dog} />
      </HistoryGate>
    </StackScreen>
  );
}
