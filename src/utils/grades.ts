export const MAX_GRADE_LENGTH = 50;

/** School stages in ascending order, matched against the start of a grade label. */
const STAGE_PATTERNS = [/^(未就|\d歳)/, /^年少/, /^年中/, /^年長/, /^小/, /^中/, /^高/, /^大/];

function getStageIndex(grade: string): number {
  const stageIndex = STAGE_PATTERNS.findIndex((pattern) => pattern.test(grade));
  return stageIndex < 0 ? STAGE_PATTERNS.length : stageIndex;
}

function getYear(grade: string): number {
  return Number(grade.match(/\d+/)?.[0] ?? 0);
}

/** Returns the distinct grades of `students` in school order: 年長, 小1, 小6, 中1, then other labels. */
export function listGrades(students: readonly { grade: string | null }[]): string[] {
  const grades = new Set(students.flatMap(({ grade }) => grade || []));
  return [...grades]
    .sort()
    .sort(
      (first, second) => getStageIndex(first) - getStageIndex(second) || getYear(first) - getYear(second),
    );
}
