import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

import { getSoundChoice } from '@/lib/sounds/soundChoice';

import { VolumeSlider } from './VolumeSlider';

/** The chosen scope's volume, and for a dog the way back to the settings for all dogs. */
export function SoundScopeCard({ scopeDog }: { scopeDog: Dog | undefined }) {
  const { dogStore, previewStore, settingsStore } = useStores();
  const { t } = useLocale();

  const reportFailure = useFailureToast();
  const { sound, volume } = getSoundChoice(useSettings(), scopeDog);
  const { updateDogPreferences } = dogStore.getState();

  function saveVolume(newVolume: number) {
    if (newVolume === volume) return;
    const changes = { volume: newVolume };
    reportFailure(
      scopeDog
        ? updateDogPreferences(scopeDog.id, changes)
        : settingsStore.getState().updateSettings(changes),
    );
  }

  return (
    <ListCard>
      <View className="flex-row items-center gap-2 px-3.5 py-0.5">
        <Icon icon={Volume2} color="primary" />
        <VolumeSlider
          volume={volume}
          onChange={saveVolume}
          onRelease={(newVolume) =>
            previewStore.getState().playPreview({ sound, volume: newVolume })
          }
        />
        {scopeDog && (
          <IconButton
            icon={Undo2}
            iconSize={20}
            color="primary"
            label={t('sounds.useSharedVolume')}
            disabled={scopeDog.volume === undefined}
            className="-ml-2 -mr-3"
            onPress={() => reportFailure(updateDogPreferences(scopeDog.id, { volume: undefined }))}
          />
        )}
      </View>
      {scopeDog && (
        <View>
          <Text variant="secondary" className="px-3.5 pt-3 text-center">
            {t(scopeDog.defaultSoundId ? 'sounds.ownSound' : 'sounds.sharedSound', {
              name: scopeDog.name,
              sound: t(sound.nameKey),
            })}
          </Text>
          {/* Always rendered, so that starring a sound does not move the list under the finger. */}
          <Button
            variant="link"
            label={t('sounds.useSharedSound')}
            disabled={!scopeDog.defaultSoundId}
            onPress={() =>
              reportFailure(updateDogPreferences(scopeDog.id, { defaultSoundId: undefined }))
            }
          />
        </View>
      )}
    </ListCard>
  );
}
