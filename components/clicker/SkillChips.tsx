import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useSkillProgress } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export function SkillChips({ dogId }: { dogId: string }) {
  const { clickerStore } = useStores();
  const { t } = useLocale();
  const skills = useSkillProgress(dogId).map((progress) => progress.skill);
  const selectedSkillId = useStore(clickerStore, (state) => state.selectedSkillId);

  return (
    <View className="-my-1 flex-row">
      {skills.length > 0 && (
        <ScrollView
          // Remounts, and so scrolls back to the start, when another skill comes first.
          key={skills[0]?.id}
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-ml-4 shrink grow-0"
          contentContainerClassName="gap-2 pl-4 pr-2"
        >
          {skills.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === selectedSkillId}
              onPress={() =>
                clickerStore.getState().selectSkill(id === selectedSkillId ? undefined : id)
              }
            />
          ))}
        </ScrollView>
      )}
      {skills.length > 0 && <View className="my-1 mr-2 w-px bg-border" />}
      <Chip
        aria-label={t('skills.add')}
        label={t(skills.length > 0 ? 'skills.label' : 'skills.add')}
        leading={<Icon icon={Plus} size={18} />}
        onPress={() => router.navigate('/new-skill')}
      />
    </View>
  );
}
