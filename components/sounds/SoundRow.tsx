import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DogAvatarStack } from '@/components/dogs/DogAvatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Dog } from '@/lib/db/schema';
import { useDogs } from '@/lib/hooks/useDogs';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import type { LibrarySound } from '@/lib/sounds/catalog';
import { getSoundChoice } from '@/lib/sounds/soundChoice';
import { cn } from '@/utils/cn';
import { formatNameList, joinDetails } from '@/utils/formatText';

import { Waveform } from './Waveform';

function PlaybackMarker({ isPlaying }: { isPlaying: boolean }) {
  return (
    <View
      className={cn(
        'size-[38px] items-center justify-center rounded-full',
        isPlaying ? 'bg-primary-fill' : 'bg-muted',
      )}
    >
      {isPlaying ? (
        <Icon icon={Volume2} color="on-fill" size={18} />
      ) : (
        <Icon icon={Play} size={15} isFilled />
      )}
    </View>
  );
}

interface SoundRowProps {
  sound: LibrarySound;
  /** The dog whose sound is being chosen. Undefined means all dogs. */
  scopeDog: Dog | undefined;
  onChoose(): void;
}

export function SoundRow({ sound, scopeDog, onChoose }: SoundRowProps) {
  const { previewStore } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const settings = useSettings();
  const isPlaying = useStore(previewStore, (state) => state.playingSoundId === sound.id);
  const scopeChoice = getSoundChoice(settings, scopeDog);
  const isChosen = scopeChoice.sound.id === sound.id;
  const usingDogs = useDogs().filter((dog) => getSoundChoice(settings, dog).sound.id === sound.id);
  const name = t(sound.nameKey);
  const usage =
    usingDogs.length > 0 && t('sounds.usedBy', { names: formatNameList(usingDogs, locale) });

  return (
    <View className={cn('flex-row', isPlaying ? 'bg-primary-muted' : 'bg-card')}>
      <ListRow
        aria-label={t('sounds.preview', { sound: name })}
        aria-busy={isPlaying}
        accessibilityHint={joinDetails(t(sound.hintKey), usage)}
        className="flex-1 pr-0"
        leading={<PlaybackMarker isPlaying={isPlaying} />}
        title={name}
        badge={<DogAvatarStack dogs={usingDogs} size={22} />}
        subtitle={t(sound.hintKey)}
        figure={<Waveform levels={sound.waveform} color={isPlaying ? 'primary' : 'input'} />}
        trailing={null}
        onPress={() => previewStore.getState().playPreview({ sound, volume: scopeChoice.volume })}
      />
      <IconButton
        role="radio"
        aria-checked={isChosen}
        icon={Star}
        label={
          scopeDog
            ? t('sounds.setForDog', { sound: name, name: scopeDog.name })
            : t('sounds.setForAll', { sound: name })
        }
        color={isChosen ? 'star' : 'muted-foreground'}
        isFilled={isChosen}
        onPress={onChoose}
      />
    </View>
  );
}
