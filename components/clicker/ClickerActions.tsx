import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Dog } from '@/lib/db/schema';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { getSoundChoice } from '@/lib/sounds/soundChoice';

export function ClickerActions({ dog }: { dog: Dog }) {
  const { clickerStore } = useStores();
  const { t } = useLocale();
  const isRunning = useStore(clickerStore, (state) => state.draft !== null);
  const soundName = t(getSoundChoice(useSettings(), dog).sound.nameKey);
  // The library opens on the scope that decides what the pad plays.
  const hasOwnChoice = dog.defaultSoundId !== undefined || dog.volume !== undefined;
  const soundsHref = hasOwnChoice ? `/sounds?dogId=${dog.id}` : '/sounds';

  return (
    <View className="flex-row gap-2.5">
      <Touchable
        aria-label={t('clicker.changeSound', { sound: soundName })}
        className="flex-1 flex-row items-center gap-2 rounded-xl border border-border bg-card pl-3 pr-2"
        onPress={() => router.navigate(soundsHref)}
      >
        <Icon icon={AudioLines} color="primary" />
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="flex-1 font-bold leading-[19px]"
        >
          {soundName}
        </Text>
        <Icon icon={ChevronRight} color="muted-foreground" size={18} />
      </Touchable>
      <Button
        variant="contrast"
        label={t('clicker.end')}
        disabled={!isRunning}
        maxFontScale={COMPACT_FONT_SCALE}
        className="min-w-[40%] max-w-[50%]"
        onPress={clickerStore.getState().endSession}
      />
    </View>
  );
}
