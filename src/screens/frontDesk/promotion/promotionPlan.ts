import type { GradeChange, PromotionGroup } from '../../../services/api/schema';

export const OUTCOMES = ['promote', 'keep', 'graduate'] as const;

export interface Decision {
  /** Null until the operator decides for a grade that the server does not know. */
  outcome: (typeof OUTCOMES)[number] | null;
  nextGrade: string;
}

export type DecidedGroup = PromotionGroup & { decision: Decision };

interface PromotionPlan {
  gradeChanges: GradeChange[];
  deactivatedStudentIds: string[];
  promotedCount: number;
  undecidedCount: number;
}

export function getSuggestedDecision({ suggestedAction, nextGrade }: PromotionGroup): Decision {
  return { outcome: suggestedAction === 'undecided' ? null : suggestedAction, nextGrade: nextGrade ?? '' };
}

export function needsDecision({ suggestedAction }: PromotionGroup): boolean {
  return suggestedAction === 'undecided';
}

function isUndecided({ outcome, nextGrade }: Decision): boolean {
  return outcome === null || (outcome === 'promote' && nextGrade.trim() === '');
}

/** A withdrawing student keeps their grade and becomes inactive, whatever happens to their group. */
export function buildPromotionPlan(groups: DecidedGroup[], withdrawingIds: string[]): PromotionPlan {
  const graduatingIds = groups.flatMap(({ decision, studentIds }) =>
    decision.outcome === 'graduate' ? studentIds : [],
  );
  const deactivatedIds = new Set([...graduatingIds, ...withdrawingIds]);
  const gradeChanges = groups
    .filter(({ decision }) => decision.outcome === 'promote')
    .map(({ grade, studentIds, decision }) => ({
      studentIds: studentIds.filter((id) => !deactivatedIds.has(id)),
      fromGrade: grade,
      toGrade: decision.nextGrade.trim(),
    }));
  return {
    gradeChanges,
    deactivatedStudentIds: [...deactivatedIds],
    promotedCount: gradeChanges.reduce((count, change) => count + change.studentIds.length, 0),
    undecidedCount: groups.filter(({ decision }) => isUndecided(decision)).length,
  };
}
