import { buildPromotionPlan, type DecidedGroup, type Decision } from './promotionPlan';

function createGroup(grade: string, studentIds: string[], decision: Decision): DecidedGroup {
  return { grade, studentIds, suggestedAction: 'undecided', nextGrade: null, decision };
}

test('deactivates a withdrawing student instead of promoting them', () => {
  const plan = buildPromotionPlan(
    [createGroup('小6', ['a', 'b'], { outcome: 'promote', nextGrade: '中1' })],
    ['b'],
  );

  expect(plan.gradeChanges).toEqual([{ studentIds: ['a'], fromGrade: '小6', toGrade: '中1' }]);
  expect(plan.deactivatedStudentIds).toEqual(['b']);
});

test('counts a student once who both graduates and withdraws', () => {
  const plan = buildPromotionPlan([createGroup('高3', ['a'], { outcome: 'graduate', nextGrade: '' })], ['a']);

  expect(plan.deactivatedStudentIds).toEqual(['a']);
});

test('treats a promotion without a new grade as undecided', () => {
  const plan = buildPromotionPlan([createGroup('上級', ['a'], { outcome: 'promote', nextGrade: ' ' })], []);

  expect(plan.undecidedCount).toBe(1);
});
