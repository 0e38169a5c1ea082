import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Bucket } from '@/lib/history/buckets';
import type { Streak } from '@/lib/history/streak';
import { getStreakHeadline } from '@/lib/history/streakText';
import { useLocale } from '@/lib/hooks/useSettings';

import { CalendarStrip } from './CalendarStrip';

export function StreakCard({ streak, days }: { streak: Streak; days: Bucket[] }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Card className="gap-3 px-4 pb-3 pt-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Flame} tone={streak.openDays > 0 ? 'streak' : 'neutral'} isLarge />
        <View className="flex-1">
          <Text variant={streak.openDays > streak.currentDays ? 'section' : 'heading'}>
            {getStreakHeadline(streak, locale)}
          </Text>
          <Text variant="secondary">
            {streak.bestDays > 0
              ? t('streak.best', { days: t('counts.days', { count: streak.bestDays }) })
              : t('streak.start')}
          </Text>
        </View>
      </View>
      <CalendarStrip days={days} />
    </Card>
  );
}
