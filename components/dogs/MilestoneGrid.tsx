import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Medal from 'lucide-react-native/icons/medal';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';
import type { Milestone } from '@/lib/history/milestones';
import { getMilestoneStatus, getMilestoneTitle } from '@/lib/history/milestoneText';
import { useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { cn } from '@/utils/cn';
import { joinDetails } from '@/utils/formatText';

const MILESTONE_STYLES: Record<Milestone['kind'], { icon: LucideIcon; tone: Tone }> = {
  sessions: { icon: CircleDot, tone: 'primary' },
  clicks: { icon: Medal, tone: 'primary' },
  mastery: { icon: GraduationCap, tone: 'primary' },
  streak: { icon: Flame, tone: 'streak' },
  walks: { icon: Footprints, tone: 'walk' },
  distance: { icon: Footprints, tone: 'walk' },
};

function MilestoneCard({ milestone }: { milestone: Milestone }) {
  const locale = useLocale();
  const { icon, tone } = MILESTONE_STYLES[milestone.kind];
  const { color, background } = TONES[tone];
  const isReached = milestone.reachedDay !== undefined;
  const fraction = milestone.kind === 'mastery' ? 1 : milestone.progress / milestone.target;
  const title = getMilestoneTitle(milestone, locale);
  const status = getMilestoneStatus(milestone, useToday(), locale);
  return (
    <Card
      accessible
      aria-label={joinDetails(title, status)}
      className="grow items-center px-1.5 py-3"
    >
      <ProgressRing fraction={fraction} size={54} color={color}>
        <View
          className={cn(
            'size-[46px] items-center justify-center rounded-full',
            isReached ? background : 'bg-transparent',
          )}
        >
          <Icon icon={icon} color={isReached ? color : 'muted-foreground'} size={22} />
        </View>
      </ProgressRing>
      <Text className="pt-2 text-center font-semibold text-[13px] leading-[17px]">{title}</Text>
      <Text className="text-center text-xs text-muted-foreground">{status}</Text>
    </Card>
  );
}

export function MilestoneGrid({ milestones }: { milestones: Milestone[] }) {
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {milestones.map((milestone) => (
        <View key={milestone.id} className={cn('p-1', hasLargeText ? 'w-1/2' : 'w-[33.33%]')}>
          <MilestoneCard milestone={milestone} />
        </View>
      ))}
    </View>
  );
}
