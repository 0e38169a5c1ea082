import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { getStreak } from '@/lib/history/streak';
import { getStreakHeadline } from '@/lib/history/streakText';
import { useDogEntries, useHistoryStatus, useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { cn } from '@/utils/cn';

export function StreakBadge({ dogId }: { dogId: string }) {
  const { historyFilterStore } = useStores();
  const locale = useLocale();
  const entries = useDogEntries(dogId);
  const today = useToday();
  const streak = useMemo(() => getStreak(entries, today), [entries, today]);
  const { background, color, text } = TONES[streak.currentDays > 0 ? 'streak' : 'neutral'];
  if (useHistoryStatus() !== 'ready') return null;

  function openHistory() {
    historyFilterStore.getState().updateFilter({ dogId });
    router.navigate('/history');
  }

  return (
    <Touchable
      aria-label={getStreakHeadline(streak, locale)}
      className="justify-center pr-2"
      onPress={openHistory}
    >
      <View className={cn('flex-row items-center gap-1 rounded-full px-2.5 py-1.5', background)}>
        <Icon icon={Flame} color={color} size={16} />
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} className={cn('font-bold text-sm', text)}>
          {locale.numberFormat.format(streak.currentDays)}
        </Text>
      </View>
    </Touchable>
  );
}
