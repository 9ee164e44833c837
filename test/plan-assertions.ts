import { CONDITION_RULES } from '@/lib/catalog/condition-rules';
import { getExercise } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/catalog/types';
import type { SessionContent } from '@/lib/plan/duration';
import { getRestoredExerciseIds } from '@/lib/plan/eligibility';
import type { Questionnaire } from '@/lib/records';

export function listExercises({ items }: Pick<SessionContent, 'items'>): Exercise[] {
  return items.map((item) => getExercise(item.exerciseId));
}

/** States the filters again from the rule data, so that a fault in `eligibility.ts` is caught. */
export function listViolations(exercises: Exercise[], answers: Questionnaire): string[] {
  const rules = answers.conditions.map((condition) => CONDITION_RULES[condition]);
  if (answers.delayedSymptoms === 'yes') rules.push(CONDITION_RULES['me-cfs']);
  const excludedTags = rules.flatMap((rule) => [
    ...rule.excludeTags,
    ...answers.painfulJoints.flatMap((joint) => rule.excludeTagsIfPainful[joint] ?? []),
  ]);
  const restoredIds = getRestoredExerciseIds(answers);

  return exercises.flatMap(({ id, position, jointsLoaded, tags, intensity }) =>
    Object.entries({
      painfulJoint: jointsLoaded.some((joint) => answers.painfulJoints.includes(joint)),
      floor: position === 'floor' && !(answers.canUseFloor && answers.hasMat),
      seatedOnly: position !== 'seated' && answers.standing === 'seated',
      tag: tags.some((tag) => excludedTags.includes(tag)),
      intensity: rules.some((rule) => intensity > rule.maxIntensity),
      leftOut: answers.excludedExerciseIds.includes(id) && !restoredIds.includes(id),
    }).flatMap(([rule, isViolated]) => (isViolated ? [`${id}: ${rule}`] : [])),
  );
}
