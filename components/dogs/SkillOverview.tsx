import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatsCard } from '@/components/ui/StatsCard';
import { Text } from '@/components/ui/Text';
import { type Skill, SKILL_STAGES } from '@/lib/db/schema';
import { getSkillStage } from '@/lib/dogs/skillStages';
import type { SessionEntry } from '@/lib/history/entries';
import { getTotals } from '@/lib/history/totals';
import { useDog } from '@/lib/hooks/useDogs';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { formatDate, formatRelativeDay } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { DogAvatar } from './DogAvatar';

export function SkillOverview({ skill, entries }: { skill: Skill; entries: SessionEntry[] }) {
  const { skillActions } = useStores();
  const locale = useLocale();
  const { t, numberFormat } = locale;
  const dog = useDog(skill.dogId);
  const today = useToday();
  const reportFailure = useFailureToast();
  const { sessionCount, clickCount } = getTotals(entries);
  const masteredAt = skill.stage === 'mastered' ? skill.masteredAt : undefined;
  const masteredDate = masteredAt && formatDate(Date.parse(masteredAt), 'dayMonthYear', locale);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {dog && <DogAvatar dog={dog} size={56} />}
        <View className="flex-1">
          <Text role="heading" variant="title">
            {skill.name}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              dog?.name,
              entries[0] && formatRelativeDay(entries[0].dayNumber, today, locale),
            )}
          </Text>
        </View>
      </View>
      <StatsCard
        stats={[
          { label: t('stats.sessions'), value: numberFormat.format(sessionCount) },
          { label: t('stats.clicks'), value: numberFormat.format(clickCount) },
        ]}
      />
      <Field
        label={t('skills.stage')}
        hint={masteredDate && t('skills.masteredOn', { date: masteredDate })}
        className="gap-0.5"
      >
        <SegmentedControl
          label={t('skills.stage')}
          values={SKILL_STAGES}
          selectedValue={getSkillStage(skill)}
          isFullWidth
          getLabel={(stage) => t(`skills.stages.${stage}`)}
          onChange={(stage) => reportFailure(skillActions.setSkillStage(skill, stage))}
        />
      </Field>
    </View>
  );
}
