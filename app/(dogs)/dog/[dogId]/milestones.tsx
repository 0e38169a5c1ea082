import { MilestoneGrid } from '@/components/dogs/MilestoneGrid';
import { HistoryGate } from '@/components/history/HistoryGate';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { ScrollContent, StackScreen } from '@/components/layout/Screen';
import { Section } from '@/components/ui/Section';
import { splitMilestones } from '@/lib/history/milestones';
import { useMilestones } from '@/lib/hooks/useHistory';
import { useRouteDog } from '@/lib/hooks/useRouteDog';
import { useLocale } from '@/lib/hooks/useSettings';

function AllMilestones({ dogId }: { dogId: string }) {
  const { t } = useLocale();
  const { reached, upcoming } = splitMilestones(useMilestones(dogId));
  return (
    <ScrollContent>
      {reached.length > 0 && (
        <Section title={t('milestones.reached')}>
          <MilestoneGrid milestones={reached} />
        </Section>
      )}
      {upcoming.length > 0 && (
        <Section title={t('milestones.upcoming')}>
          <MilestoneGrid milestones={upcoming} />
        </Section>
      )}
    </ScrollContent>
  );
}

export default function MilestonesScreen() {
  const { t } = useLocale();
  const dog = useRouteDog();
  if (!dog) return <NotFoundScreen />;
  return (
    <StackScreen title={t('profile.milestones')}>
      <HistoryGate>
        <AllMilestones dogId={dog.id} />
      </HistoryGate>
    </StackScreen>
  );
}
