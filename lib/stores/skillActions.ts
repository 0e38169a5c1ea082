import type { Skill, SkillStage } from '@/lib/db/schema';
import { findSkillByName, normalizeName } from '@/lib/dogs/names';
import { changeSkillStage, mergeSkillStages } from '@/lib/dogs/skillStages';
import { filterBySkill } from '@/lib/history/entries';
import { getMasteryMilestones } from '@/lib/history/milestones';

import type { ClickerStore } from './clickerStore';
import type { DataStores } from './dataStores';

export function createSkillActions(stores: DataStores & { clickerStore: ClickerStore }) {
  const { services, clickerStore, historyStore, noticeStore, skillStore } = stores;

  /** Moves the sessions before it removes the skill, so that an interruption leaves no orphan. */
  async function replaceSkill(skill: Skill, skillId: string | undefined) {
    const entries = filterBySkill(await historyStore.getState().getAllEntries(), skill.id);
    const sessions = entries.map(({ session }) => ({ ...session, skillId }));
    await historyStore.getState().saveRecords({ sessions });

    const { selectedSkillId, selectSkill } = clickerStore.getState();
    if (selectedSkillId === skill.id) selectSkill(skillId);
    await skillStore.getState().removeSkills([skill]);
  }

  /** The other skill of the same dog that already has `name`. */
  function findMergeTarget(skill: Skill, name: string): Skill | undefined {
    const namedSkill = findSkillByName(skillStore.getState().skills, skill.dogId, name);
    return namedSkill?.id === skill.id ? undefined : namedSkill;
  }

  return {
    findMergeTarget,

    /** Renaming onto an existing name merges the skill into that one. */
    async renameSkill(skill: Skill, name: string) {
      const mergeTarget = findMergeTarget(skill, name);
      const { saveSkill } = skillStore.getState();
      if (mergeTarget) {
        await saveSkill(mergeSkillStages(mergeTarget, skill));
        await replaceSkill(skill, mergeTarget.id);
      } else {
        await saveSkill({ ...skill, name: normalizeName(name) });
      }
    },

    deleteSkill: (skill: Skill) => replaceSkill(skill, undefined),

    async setSkillStage(skill: Skill, stage: SkillStage) {
      if (stage === skill.stage) return;
      const updatedSkill = changeSkillStage(skill, stage, services.clock.getNowMs());
      await skillStore.getState().saveSkill(updatedSkill);

      const [milestone] = getMasteryMilestones([updatedSkill]);
      if (!milestone) return;
      const celebrations = [{ dogId: skill.dogId, milestone }];
      noticeStore.getState().showToast({ type: 'celebration', celebrations });
    },
  };
}
