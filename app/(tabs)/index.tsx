import { router } from 'expo-router';
import { View } from 'react-native';

import { ClickerActions } from '@/components/clicker/ClickerActions';
import { ClickerNotices } from '@/components/clicker/ClickerNotices';
import { ClickerPad } from '@/components/clicker/ClickerPad';
import { LiveSessionStats } from '@/components/clicker/LiveSessionStats';
import { SkillChips } from '@/components/clicker/SkillChips';
import { StreakBadge } from '@/components/clicker/StreakBadge';
import { DogMenuButton } from '@/components/dogs/DogMenuButton';
import { WelcomeScreen } from '@/components/dogs/WelcomeScreen';
import { TabScreen } from '@/components/layout/Screen';
import { useActiveDog } from '@/lib/hooks/useDogs';
import { useLocale } from '@/lib/hooks/useSettings';

export default function ClickerScreen() {
  const { t } = useLocale();
  const dog = useActiveDog();
  if (!dog) return <WelcomeScreen />;
  return (
    <TabScreen
      title={dog.name}
      left={
        <DogMenuButton
          dogs={[dog]}
          label={t('dogs.switchDog', { name: dog.name })}
          onPress={() => router.navigate('/switch-dog')}
        />
      }
      right={<StreakBadge dogId={dog.id} />}
    >
      <View className="flex-1 gap-3 px-4 py-3">
        <ClickerNotices dog={dog} />
        <SkillChips dogId={dog.id} />
        <LiveSessionStats />
        <ClickerPad />
        <ClickerActions dog={dog} />
      </View>
    </TabScreen>
  );
}
