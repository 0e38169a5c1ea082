import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ActiveWalk } from '@/lib/db/schema';
import { useDogs } from '@/lib/hooks/useDogs';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { useWalkDurationSec, useWalkTitle } from '@/lib/hooks/useWalk';
import { describeWalk } from '@/lib/walk/walkText';
import { cn } from '@/utils/cn';
import { joinDetails } from '@/utils/formatText';

function WalkBarContent({ walk }: { walk: ActiveWalk }) {
  const locale = useLocale();
  const { title, body } = describeWalk(walk, useDogs(), useWalkDurationSec(walk), locale);
  const shortTitle = useWalkTitle(walk);
  const isActive = walk.state === 'active';
  return (
    <Touchable
      aria-label={joinDetails(title, !isActive && locale.t('walk.paused'), body)}
      accessibilityHint={locale.t('walk.barHint')}
      className={cn(
        'mx-2.5 mb-2 flex-row items-center gap-2.5 rounded-xl px-3.5',
        isActive ? 'bg-walk-fill' : 'bg-neutral-fill',
      )}
      onPress={() => router.navigate('/walk')}
    >
      <Icon icon={isActive ? Footprints : Pause} color="on-fill" size={18} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="flex-1 font-semibold text-on-fill"
      >
        {shortTitle}
      </Text>
      <Text
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="font-bold text-sm text-on-fill"
      >
        {body}
      </Text>
    </Touchable>
  );
}

/** Leads back to the walk in progress from the other tabs. */
export function WalkBar() {
  const walk = useStore(useStores().walkStore, (state) => state.walk);
  return walk && <WalkBarContent walk={walk} />;
}
