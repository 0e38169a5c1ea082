import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatsCard } from '@/components/ui/StatsCard';
import { type Skill, SKILL_STAGES } from '@/lib/db/schema';
import type { SessionEntry } from '@/lib/history/entries';
import { getTotals } from '@/lib/history/totals';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { formatDate } from '@/utils/formatDate';

export function SkillOverview({ skill, entries }: { skill: Skill; entries: SessionEntry[] }) {
  const { skillActions } = useStores();
  const locale = useLocale();
  const { t, numberFormat } = locale;
  const reportFailure = useFailureToast();
  const { sessionCount, clickCount } = getTotals(entries);
  const masteredDate =
    skill.masteredAt && formatDate(Date.parse(skill.masteredAt), 'dayMonthYear', locale);
  return (
    <View className="gap-3">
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
          selectedValue={skill.stage ?? 'learning'}
          getLabel={(stage) => t(`skills.stages.${stage}`)}
          onChange={(stage) => reportFailure(skillActions.setSkillStage(skill, stage))}
        />
      </Field>
    </View>
  );
}
