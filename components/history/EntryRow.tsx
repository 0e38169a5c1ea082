import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';

import { DogAvatarStack } from '@/components/dogs/DogAvatar';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getSessionDurationSec } from '@/lib/clicker/session';
import type { Dog } from '@/lib/db/schema';
import type { HistoryEntry, SessionEntry, WalkEntry } from '@/lib/history/entries';
import { useSkill } from '@/lib/hooks/useDogs';
import { useLocale } from '@/lib/hooks/useSettings';
import { formatWalkPace } from '@/lib/walk/walkText';
import { formatTime } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { formatNameList, joinDetails } from '@/utils/formatText';

import { RatingStars } from './Rating';

interface EntryRowProps<Entry> {
  entry: Entry;
  /** Empty when the list shows a single dog. */
  dogs: Dog[];
}

function SessionRow({ entry, dogs }: EntryRowProps<SessionEntry>) {
  const locale = useLocale();
  const { t } = locale;
  const { skillId, clickCount, rating } = entry.session;
  const title = useSkill(skillId)?.name ?? t('history.session');
  const subtitle = joinDetails(
    formatTime(entry.startedAtMs, locale),
    t('counts.clicks', { count: clickCount }),
    formatDuration(getSessionDurationSec(entry.session)),
  );
  const ratingLabel = rating !== undefined && t('rating.value', { rating });
  return (
    <ListRow
      aria-label={joinDetails(title, formatNameList(dogs, locale), subtitle, ratingLabel)}
      leading={<IconTile icon={CircleDot} tone="primary" isLarge />}
      title={title}
      badge={<DogAvatarStack dogs={dogs} size={22} />}
      subtitle={subtitle}
      figure={rating !== undefined && <RatingStars rating={rating} />}
      trailing={null}
      onPress={() => router.navigate(`/entry/${entry.id}`)}
    />
  );
}

function WalkRow({ entry, dogs }: EntryRowProps<WalkEntry>) {
  const locale = useLocale();
  const { t, units } = locale;
  const { activeDurationSec, distanceM } = entry.walk;
  const pace = formatWalkPace(activeDurationSec, distanceM, units);
  const distance = formatDistance(distanceM, locale);
  const subtitle = joinDetails(
    formatTime(entry.startedAtMs, locale),
    formatDuration(activeDurationSec),
    pace && t('stats.paceValue', { pace, unit: units }),
  );
  return (
    <ListRow
      aria-label={joinDetails(t('history.walk'), formatNameList(dogs, locale), subtitle, distance)}
      leading={<IconTile icon={Footprints} tone="walk" isLarge />}
      title={t('history.walk')}
      badge={<DogAvatarStack dogs={dogs} size={22} />}
      subtitle={subtitle}
      figure={<Text variant="label">{distance}</Text>}
      trailing={null}
      onPress={() => router.navigate(`/entry/${entry.id}`)}
    />
  );
}

export function EntryRow({ entry, dogs }: EntryRowProps<HistoryEntry>) {
  if (entry.type === 'session') return <SessionRow entry={entry} dogs={dogs} />;
  return <WalkRow entry={entry} dogs={dogs} />;
}
