import Slider from '@react-native-community/slider';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { usePalette } from '@/lib/hooks/useTheme';
import { getSoundChoice, MAX_VOLUME, MIN_VOLUME } from '@/lib/sounds/soundChoice';

const VOLUME_STEP = 0.1;

/** Sliders report floating-point steps such as 0.30000001. */
function roundVolume(volume: number): number {
  return Math.round(volume * 10) / 10;
}

/** The chosen scope's volume, and for a dog the way back to the settings for all dogs. */
export function SoundScopeCard({ scopeDog }: { scopeDog: Dog | undefined }) {
  const { dogStore, previewStore, settingsStore } = useStores();
  const { t } = useLocale();
  const palette = usePalette();
  const reportFailure = useFailureToast();
  const { sound, volume } = getSoundChoice(useSettings(), scopeDog);
  const { updateDogPreferences } = dogStore.getState();

  function saveVolume(sliderValue: number) {
    const changes = { volume: roundVolume(sliderValue) };
    if (changes.volume === volume) return;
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
        <Slider
          role="slider"
          accessibilityLabel={t('sounds.volume')}
          style={{ flex: 1, height: 48 }}
          minimumValue={MIN_VOLUME}
          maximumValue={MAX_VOLUME}
          step={VOLUME_STEP}
          value={volume}
          minimumTrackTintColor={palette['primary-fill']}
          maximumTrackTintColor={palette.input}
          thumbTintColor={palette['primary-fill']}
          onValueChange={saveVolume}
          onSlidingComplete={(value) =>
            previewStore.getState().playPreview({ sound, volume: roundVolume(value) })
          }
        />
        <Text isTabular className="min-w-11 text-right font-semibold text-sm">
          {t('common.percent', { percent: Math.round(volume * 100) })}
        </Text>
      </View>
      {scopeDog?.volume !== undefined && (
        <Button
          variant="link"
          label={t('sounds.useSharedVolume')}
          onPress={() => reportFailure(updateDogPreferences(scopeDog.id, { volume: undefined }))}
        />
      )}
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
