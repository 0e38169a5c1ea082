import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Dog } from '@/lib/db/schema';
import { describeDog } from '@/lib/dogs/dogText';
import { filterByDog } from '@/lib/history/entries';
import { filterByPeriod } from '@/lib/history/filter';
import { getTotals } from '@/lib/history/totals';
import { useEntries, useHistoryStatus, useToday } from '@/lib/hooks/useHistory';
import { useIsNarrowScreen } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import type { ColorName } from '@/lib/theme/palette';
import { cn } from '@/utils/cn';
import { NO_VALUE } from '@/utils/formatText';

import { DogAvatar } from './DogAvatar';

function RecentCount({ icon, color, text }: { icon: LucideIcon; color: ColorName; text: string }) {
  const isHistoryReady = useHistoryStatus() === 'ready';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color={color} size={16} />
      <Text className="font-medium text-sm">{isHistoryReady ? text : NO_VALUE}</Text>
    </View>
  );
}

interface DogCardProps {
  dog: Dog;
  isActive: boolean;
  onPress(): void;
}

export function DogCard({ dog, isActive, onPress }: DogCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const totals = getTotals(filterByDog(filterByPeriod(useEntries(), 7, today), dog.id));
  const isNarrow = useIsNarrowScreen();
  const description = describeDog(dog, today, locale);

  return (
    <View>
      <Touchable
        aria-selected={isActive}
        accessibilityHint={t('dogs.cardHint')}
        className={cn(
          'rounded-2xl bg-card',
          isActive ? 'border-2 border-primary p-[13px]' : 'border border-border p-3.5',
        )}
        onPress={onPress}
        onLongPress={() => router.navigate(`/dog/${dog.id}/edit`)}
      >
        <View className="min-h-[84px] flex-row items-center gap-3 pb-3 pr-11">
          <DogAvatar dog={dog} size={isNarrow ? 56 : 72} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="heading" numberOfLines={3} className="shrink">
                {dog.name}
              </Text>
              {isActive && <Badge icon={Check} tone="primary" label={t('dogs.active')} />}
            </View>
            {description !== '' && <Text variant="secondary">{description}</Text>}
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1 border-t border-border pt-3">
          <RecentCount
            icon={CircleDot}
            color="primary"
            text={t('counts.sessions', { count: totals.sessionCount })}
          />
          <RecentCount
            icon={Footprints}
            color="walk"
            text={t('counts.walks', { count: totals.walkCount })}
          />
          <Text variant="secondary" className="ml-auto">
            {t('dogs.lastSevenDays')}
          </Text>
        </View>
      </Touchable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <Touchable
        aria-label={t('dogs.openProfile', { name: dog.name })}
        className="absolute right-3 top-[27px] items-center justify-center"
        onPress={() => router.navigate(`/dog/${dog.id}`)}
      >
        <View className="size-10 items-center justify-center rounded-full bg-muted">
          <Icon icon={ChevronRight} />
        </View>
      </Touchable>
    </View>
  );
}
