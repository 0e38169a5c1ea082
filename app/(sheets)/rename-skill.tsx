import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SkillNameSheet } from '@/components/dogs/SkillNameSheet';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { ConfirmDialog } from '@/components/ui/Dialog';
import type { Skill } from '@/lib/db/schema';
import { useSkill } from '@/lib/hooks/useDogs';
import { useLastDefined } from '@/lib/hooks/useLastDefined';
import { useLocale } from '@/lib/hooks/useSettings';
import { useSkillNameForm } from '@/lib/hooks/useSkillNameForm';
import { useStores } from '@/lib/hooks/useStores';

function RenameSkill({ skill }: { skill: Skill }) {
  const { skillActions } = useStores();
  const { t } = useLocale();
  const nameForm = useSkillNameForm(skill.name);
  const [mergeTarget, setMergeTarget] = useState<Skill>();

  async function submitName(name: string) {
    const namedSkill = skillActions.findMergeTarget(skill, name);
    setMergeTarget(namedSkill);
    if (namedSkill) return;
    await skillActions.renameSkill(skill, name);
    nameForm.guard.leaveWithoutAsking(() => router.back());
  }

  async function mergeInto(target: Skill) {
    await skillActions.renameSkill(skill, target.name);
    // Also closes the screen of the skill, which no longer exists.
    nameForm.guard.leaveWithoutAsking(() => router.dismiss(2));
  }

  return (
    <SkillNameSheet title={t('skills.renameTitle')} nameForm={nameForm} onSubmit={submitName}>
      {mergeTarget && (
        <ConfirmDialog
          title={t('skills.mergeTitle', { target: mergeTarget.name })}
          message={t('skills.mergeMessage', { source: skill.name })}
          confirmLabel={t('skills.merge')}
          onConfirm={() => mergeInto(mergeTarget)}
          onClose={() => setMergeTarget(undefined)}
        />
      )}
    </SkillNameSheet>
  );
}

export default function RenameSkillSheet() {
  const skill = useLastDefined(useSkill(useLocalSearchParams<{ skillId: string }>().skillId));
  return skill ? <RenameSkill skill={skill} /> : <NotFoundScreen />;
}
