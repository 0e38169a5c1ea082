import { router, useLocalSearchParams } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { View } from 'react-native';

import { SkillOverview } from '@/components/dogs/SkillOverview';
import { EntryList } from '@/components/history/EntryList';
import { HistoryGate } from '@/components/history/HistoryGate';
import { EmptyState } from '@/components/layout/EmptyState';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { StackScreen } from '@/components/layout/Screen';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { IconButton } from '@/components/ui/IconButton';
import { filterBySkill } from '@/lib/history/entries';
import { useSkill } from '@/lib/hooks/useDogs';
import { useEntries } from '@/lib/hooks/useHistory';
import { useLastDefined } from '@/lib/hooks/useLastDefined';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export default function SkillScreen() {
  const { skillId } = useLocalSearchParams<{ skillId: string }>();
  const { skillActions } = useStores();
  const { t } = useLocale();
  const skill = useLastDefined(useSkill(skillId));
  const allEntries = useEntries();
  const entries = useMemo(() => filterBySkill(allEntries, skillId), [allEntries, skillId]);
  if (!skill) return <NotFoundScreen />;

  return (
    <StackScreen
      right={
        <View className="flex-row">
          <IconButton
            icon={Pencil}
            iconSize={20}
            color="primary"
            label={t('skills.rename')}
            onPress={() => router.navigate(`/rename-skill?skillId=${skill.id}`)}
          />
          <DeleteButton
            isIconOnly
            label={t('skills.delete')}
            confirmTitle={t('skills.deleteTitle', { name: skill.name })}
            confirmMessage={t('skills.deleteMessage')}
            onDelete={() => skillActions.deleteSkill(skill).then(() => router.back())}
          />
        </View>
      }
    >
      <HistoryGate>
        <EntryList
          entries={entries}
          ListHeaderComponent={<SkillOverview skill={skill} entries={entries} />}
          ListEmptyComponent={
            <EmptyState
              icon={CircleDot}
              title={t('skills.notPractised')}
              message={t('skills.noSessions')}
            />
          }
        />
      </HistoryGate>
    </StackScreen>
  );
}
