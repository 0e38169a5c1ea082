import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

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
      {/* This part scrolls on a small screen. The pad never does, since a scroll would steal taps. */}
      <ScrollView
        alwaysBounceVertical={false}
        className="shrink grow-0"
        contentContainerClassName="gap-2.5 px-4 pb-1 pt-3"
      >
        <ClickerNotices dog={dog} />
        <SkillChips dogId={dog.id} />
      </ScrollView>
      <View className="shrink-0 grow gap-3 px-4 pb-3 pt-2">
        <LiveSessionStats />
        <ClickerPad />
        <ClickerActions dog={dog} />
      </View>
    </TabScreen>
  );
}
