import { type Skill, SKILL_STAGES, type SkillStage } from '@/lib/db/schema';
import { getDayNumber } from '@/lib/history/days';

export function getSkillStage(skill: Skill): SkillStage {
  return skill.stage ?? 'learning';
}

/** A mastery date from an earlier day stays, so that a stray tap on another stage cannot lose it. */
export function changeSkillStage(skill: Skill, stage: SkillStage, nowMs: number): Skill {
  const isFromEarlierDay =
    skill.masteredAt !== undefined &&
    getDayNumber(Date.parse(skill.masteredAt)) < getDayNumber(nowMs);
  if (isFromEarlierDay) return { ...skill, stage };
  const masteredAt = stage === 'mastered' ? new Date(nowMs).toISOString() : undefined;
  return { ...skill, stage, masteredAt };
}

/** `target` with the further of the two skills' stages. */
export function mergeSkillStages(target: Skill, source: Skill): Skill {
  const getStageIndex = (skill: Skill) => SKILL_STAGES.indexOf(getSkillStage(skill));
  if (getStageIndex(source) <= getStageIndex(target)) return target;
  return { ...target, stage: source.stage, masteredAt: source.masteredAt };
}
