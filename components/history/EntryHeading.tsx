import { View } from 'react-native';

import { DogAvatarStack } from '@/components/dogs/DogAvatar';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import type { HistoryEntry } from '@/lib/history/entries';
import { useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { formatDayHeading, formatTime } from '@/utils/formatDate';
import { formatNameList, joinDetails } from '@/utils/formatText';

interface EntryHeadingProps {
  entry: HistoryEntry;
  dogs: Dog[];
  detail?: string;
}

export function EntryHeading({ entry, dogs, detail }: EntryHeadingProps) {
  const locale = useLocale();
  const day = formatDayHeading(entry.dayNumber, useToday(), locale);
  return (
    <View className="flex-row items-center gap-3">
      <DogAvatarStack dogs={dogs} size={56} />
      <View className="flex-1">
        <Text variant="title">{formatNameList(dogs, locale)}</Text>
        <Text variant="secondary">
          {joinDetails(day, formatTime(entry.startedAtMs, locale), detail)}
        </Text>
      </View>
    </View>
  );
}
