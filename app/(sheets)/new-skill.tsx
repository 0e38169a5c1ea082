import { Redirect, router } from 'expo-router';

import { SkillNameSheet } from '@/components/dogs/SkillNameSheet';
import { useActiveDog } from '@/lib/hooks/useDogs';
import { useLocale } from '@/lib/hooks/useSettings';
import { useSkillNameForm } from '@/lib/hooks/useSkillNameForm';
import { useStores } from '@/lib/hooks/useStores';

export default function NewSkillSheet() {
  const { clickerStore, skillStore } = useStores();
  const { t } = useLocale();
  const dog = useActiveDog();
  const nameForm = useSkillNameForm('');
  if (!dog) return <Redirect href="/" />;

  async function addSkill(dogId: string, name: string) {
    const skill = await skillStore.getState().findOrCreateSkill(dogId, name);
    clickerStore.getState().selectSkill(skill.id);
    nameForm.guard.leaveWithoutAsking(() => router.back());
  }

  return (
    <SkillNameSheet
      title={t('skills.newTitle')}
      nameForm={nameForm}
      onSubmit={(name) => addSkill(dog.id, name)}
    />
  );
}
