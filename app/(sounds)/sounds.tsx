import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { DogChip } from '@/components/dogs/DogChoices';
import { ScrollContent, StackScreen } from '@/components/layout/Screen';
import { SoundRow } from '@/components/sounds/SoundRow';
import { SoundScopeCard } from '@/components/sounds/SoundScopeCard';
import { SwitchDogSoundDialog } from '@/components/sounds/SwitchDogSoundDialog';
import { ListCard } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type Dog, SOUND_CATEGORIES } from '@/lib/db/schema';
import { useActiveDog, useDog, useDogs } from '@/lib/hooks/useDogs';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { type SoundId, SOUNDS } from '@/lib/sounds/catalog';

export default function SoundsScreen() {
  const { dogStore, previewStore, settingsStore } = useStores();
  const { t } = useLocale();
  const reportFailure = useFailureToast();
  const dogs = useDogs();
  const activeDog = useActiveDog();
  const [scopeDogId, setScopeDogId] = useState(useLocalSearchParams<{ dogId?: string }>().dogId);
  const scopeDog = useDog(scopeDogId);
  const [dogToSwitch, setDogToSwitch] = useState<Dog | null>(null);

  useFocusEffect(useCallback(() => previewStore.getState().stopPreview, [previewStore]));

  async function chooseSound(soundId: SoundId) {
    if (scopeDog) {
      await dogStore.getState().updateDogPreferences(scopeDog.id, { defaultSoundId: soundId });
      return;
    }
    await settingsStore.getState().updateSettings({ globalDefaultSoundId: soundId });
    if (activeDog?.defaultSoundId && activeDog.defaultSoundId !== soundId)
      setDogToSwitch(activeDog);
  }

  return (
    <StackScreen title={t('sounds.title')}>
      <ScrollContent contentContainerClassName="pt-3">
        {dogs.length > 0 && (
          <View className="-mb-1 gap-0.5">
            <Text variant="secondary" className="font-medium">
              {t('sounds.scope')}
            </Text>
            <ChipRow>
              <Chip
                label={t('common.allDogs')}
                isSelected={!scopeDog}
                onPress={() => setScopeDogId(undefined)}
              />
              {dogs.map((dog) => (
                <DogChip
                  key={dog.id}
                  dog={dog}
                  isSelected={dog.id === scopeDogId}
                  onPress={() => setScopeDogId(dog.id)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <SoundScopeCard scopeDog={scopeDog} />
        {SOUND_CATEGORIES.map((category) => (
          <Section
            key={category}
            title={t(`sounds.categories.${category}.title`)}
            hint={t(`sounds.categories.${category}.hint`)}
          >
            <ListCard>
              {SOUNDS.filter((sound) => sound.category === category).map((sound) => (
                <SoundRow
                  key={sound.id}
                  sound={sound}
                  scopeDog={scopeDog}
                  onChoose={() => reportFailure(chooseSound(sound.id))}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollContent>
      {dogToSwitch && (
        <SwitchDogSoundDialog dog={dogToSwitch} onClose={() => setDogToSwitch(null)} />
      )}
    </StackScreen>
  );
}
