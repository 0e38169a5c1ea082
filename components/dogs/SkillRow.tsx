import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Sparkline } from '@/components/ui/Sparkline';
import { MAX_RATING } from '@/lib/db/schema';
import { getSkillStage } from '@/lib/dogs/skillStages';
import type { SkillProgress } from '@/lib/history/skillProgress';
import { useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { formatRelativeDay } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

const STAGE_TONES = { learning: 'neutral', practising: 'primary', mastered: 'primary' } as const;

export function SkillRow({ progress }: { progress: SkillProgress }) {
  const { skill, sessionCount, lastPractisedDay, recentRatings } = progress;
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const stage = getSkillStage(skill);
  const stageLabel = t(`skills.stages.${stage}`);
  const subtitle =
    lastPractisedDay === undefined
      ? t('skills.notPractised')
      : joinDetails(
          t('counts.sessions', { count: sessionCount }),
          formatRelativeDay(lastPractisedDay, today, locale),
        );
  const trendLabel =
    recentRatings.length > 0 && t('skills.ratingTrend', { ratings: recentRatings.join(', ') });
  return (
    <ListRow
      aria-label={joinDetails(skill.name, stageLabel, subtitle, trendLabel)}
      title={skill.name}
      badge={
        <Badge
          label={stageLabel}
          tone={STAGE_TONES[stage]}
          icon={stage === 'mastered' ? GraduationCap : undefined}
        />
      }
      subtitle={subtitle}
      figure={<Sparkline values={recentRatings} minValue={1} maxValue={MAX_RATING} />}
      onPress={() => router.navigate(`/skill/${skill.id}`)}
    />
  );
}
