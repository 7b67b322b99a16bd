/** School stages in ascending order, matched against the start of a grade label. */
const STAGE_PATTERNS = [/^(未就|\d歳)/, /^年少/, /^年中/, /^年長/, /^小/, /^中/, /^高/, /^大/];

/** Returns a key whose code point order is the school order: 年長, 小1, 小6, 中1, other labels, no grade. */
function getGradeSortKey(grade: string | null): string {
  if (!grade) return 'z';
  const stageIndex = STAGE_PATTERNS.findIndex((pattern) => pattern.test(grade));
  const year = grade.match(/\d+/)?.[0] ?? '';
  return `${stageIndex < 0 ? STAGE_PATTERNS.length : stageIndex}${year.padStart(4, '0')}${grade}`;
}

/** Returns the distinct grades of `students` in school order. */
export function listGrades(students: readonly { grade: string | null }[]): string[] {
  const grades = new Set(students.flatMap(({ grade }) => grade || []));
  return [...grades].sort(compareGrades);
}

export function compareGrades(first: string | null, second: string | null): number {
  if (first === second) return 0;
  const [firstKey, secondKey] = [getGradeSortKey(first), getGradeSortKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
