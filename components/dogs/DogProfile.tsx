import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { StatsCard } from '@/components/ui/StatsCard';
import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import { describeDog } from '@/lib/dogs/dogText';
import { getFeaturedMilestones } from '@/lib/history/milestones';
import { getTotals } from '@/lib/history/totals';

import { useDogEntries, useMilestones, useSkillProgress, useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStartTraining } from '@/lib/hooks/useStartTraining';
import { formatTotalDistance } from '@/utils/formatDistance';

import { DogAvatar } from './DogAvatar';
import { DogSoundRow } from './DogSoundRow';
import { MilestoneGrid } from './MilestoneGrid';
import { SkillRow } from './SkillRow';

const FEATURED_MILESTONE_COUNT = 3;

function SkillsSection({ dogId }: { dogId: string }) {
  const { t } = useLocale();
  const startTraining = useStartTraining(dogId);
  const skillProgress = useSkillProgress(dogId);

  if (skillProgress.length === 0) {
    return (
      <Section title={t('profile.skills')}>
        <Card className="px-4 pb-1 pt-4">
          <Text className="text-center text-muted-foreground">{t('profile.noSkills')}</Text>
          <Button variant="link" label={t('profile.startTraining')} onPress={startTraining} />
        </Card>
      </Section>
    );
  }
  return (
    <Section title={t('profile.skills')} hint={t('profile.recentRatings')}>
      <ListCard>
        {skillProgress.map((progress) => (
          <SkillRow key={progress.skill.id} progress={progress} />
        ))}
      </ListCard>
    </Section>
  );
}

export function DogProfile({ dog }: { dog: Dog }) {
  const locale = useLocale();
  const { t, numberFormat } = locale;
  const entries = useDogEntries(dog.id);
  const totals = useMemo(() => getTotals(entries), [entries]);
  const milestones = getFeaturedMilestones(useMilestones(dog.id), FEATURED_MILESTONE_COUNT);
  const description = describeDog(dog, useToday(), locale);
  return (
    <ScrollContent>
      <View className="items-center pb-1">
        <DogAvatar dog={dog} size={108} />
        <Text role="heading" variant="display" className="max-w-full pt-2 text-center">
          {dog.name}
        </Text>
        {description !== '' && (
          <Text variant="secondary" className="text-center">
            {description}
          </Text>
        )}
      </View>
      <StatsCard
        stats={[
          { label: t('stats.sessions'), value: numberFormat.format(totals.sessionCount) },
          { label: t('stats.clicks'), value: numberFormat.format(totals.clickCount) },
          { label: t('stats.walked'), value: formatTotalDistance(totals.distanceM, locale) },
        ]}
      />
      <Section
        title={t('profile.milestones')}
        action={
          <Button
            variant="link"
            label={t('profile.seeAll')}
            className="-my-3 -mr-2"
            onPress={() => router.navigate(`/dog/${dog.id}/milestones`)}
          />
        }
      >
        <MilestoneGrid milestones={milestones} />
      </Section>
      <SkillsSection dogId={dog.id} />
      <DogSoundRow dog={dog} />
    </ScrollContent>
  );
}
