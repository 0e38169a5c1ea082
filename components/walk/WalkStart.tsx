import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DogAvatarStack } from '@/components/dogs/DogAvatar';
import { DogOptionRow } from '@/components/dogs/DogChoices';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent, TabScreen } from '@/components/layout/Screen';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useDogs } from '@/lib/hooks/useDogs';
import { useLocationProblem, useOpenSystemSettings } from '@/lib/hooks/useLocationProblem';
import { useIsShortScreen } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { toggleItem } from '@/utils/collections';

import { PrivacyNote } from './PrivacyNote';
import { WalkPanel } from './WalkPanel';

function WalkInvitation({ dogs }: { dogs: Dog[] }) {
  const { t } = useLocale();
  const isCompact = useIsShortScreen();
  return (
    <WalkPanel>
      <View className="grow items-center justify-center gap-1 p-5">
        {!isCompact && (
          <View className="h-32 justify-start">
            <DogAvatarStack dogs={dogs} size={112} />
          </View>
        )}
        <Text role="heading" variant="display" className="text-center text-on-fill">
          {t('walk.ready')}
        </Text>
        <Text className="text-center font-medium text-sm text-on-fill">
          {t('walk.readyMessage')}
        </Text>
      </View>
    </WalkPanel>
  );
}

export function WalkStart({ activeDog }: { activeDog: Dog }) {
  const { walkStore } = useStores();
  const { t } = useLocale();
  const dogs = useDogs();
  const [selectedIds, setSelectedIds] = useState([activeDog.id]);
  const selectedDogs = dogs.filter((dog) => selectedIds.includes(dog.id));
  const hasStartFailed = useStore(walkStore, (state) => state.hasStartFailed);
  const problem = useLocationProblem();
  const openSettings = useOpenSystemSettings(problem);
  const starting = useAsyncAction(() =>
    walkStore.getState().startWalk(selectedDogs.map((dog) => dog.id)),
  );
  const startProps = { isPending: starting.isPending, onPress: () => starting.run() };

  if (problem && selectedDogs.length > 0) {
    return (
      <TabScreen title={t('tabs.walk')}>
        <ScrollContent>
          <EmptyState
            icon={MapPinOff}
            tone="walk"
            title={t(`walk.problems.${problem}.title`)}
            message={t(`walk.problems.${problem}.message`)}
          >
            <Button variant="walk" label={t('common.openSettings')} onPress={openSettings} />
            <Button variant="ghost" label={t('common.retry')} {...startProps} />
          </EmptyState>
        </ScrollContent>
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t('tabs.walk')}>
      <ScrollContent contentContainerClassName="pb-0">
        {hasStartFailed && <ErrorBanner message={t('walk.startFailed')} />}
        <WalkInvitation dogs={selectedDogs.length > 0 ? selectedDogs : dogs} />
        <Section title={t('walk.whoIsComing')}>
          <ListCard>
            {dogs.map((dog) => (
              <DogOptionRow
                key={dog.id}
                role="checkbox"
                dog={dog}
                isSelected={selectedIds.includes(dog.id)}
                onPress={() => setSelectedIds(toggleItem(selectedIds, dog.id))}
              />
            ))}
          </ListCard>
        </Section>
        <PrivacyNote />
      </ScrollContent>
      <View className="px-4 pb-4 pt-3">
        <Button
          variant="walk"
          icon={Play}
          label={t('walk.start')}
          disabled={selectedDogs.length === 0}
          className="min-h-[60px]"
          {...startProps}
        />
      </View>
    </TabScreen>
  );
}
