import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { StudentCreate, StudentResponse, StudentUpdate } from '../../services/api/schema';
import { pickChangedFields } from '../../utils/changedFields';
import { createEmailSchema } from '../../utils/email';
import { MAX_GRADE_LENGTH } from '../../utils/grades';
import { createRequiredTextSchema, createTextSchema } from '../../utils/textSchema';

/** The stored relation of a student's own address. */
const SELF_RELATION = 'self';

// The return type is inferred, because the form's value type derives from it.
export function createStudentSchema() {
  return z.object({
    name: createRequiredTextSchema(100),
    reading: createTextSchema(100),
    grade: createTextSchema(MAX_GRADE_LENGTH),
    studentNo: createTextSchema(50),
    notes: createTextSchema(2000),
    active: z.boolean(),
    expectedDays: z.array(z.object({ weekday: z.number(), startTime: z.string() })),
    guardians: z.array(
      z.object({
        guardianId: z.string(),
        name: createTextSchema(100),
        email: createEmailSchema(i18n.t('validation.email')),
        relation: createTextSchema(50),
        notify: z.boolean(),
      }),
    ),
  });
}

export type StudentFormValues = z.infer<ReturnType<typeof createStudentSchema>>;
type GuardianValues = StudentFormValues['guardians'][number];

function getSelfLabel(): string {
  return i18n.t('relations.self', { ns: 'studentEdit' });
}

export function formatRelation(relation: string | null): string {
  return relation === SELF_RELATION ? getSelfLabel() : (relation ?? '');
}

export function createGuardianValues(): GuardianValues {
  return { guardianId: randomUUID(), name: '', email: '', relation: '', notify: true };
}

/** Returns the values of a blank form if `student` is undefined. */
export function toFormValues(student: StudentResponse | undefined): StudentFormValues {
  return {
    name: student?.name ?? '',
    reading: student?.reading ?? '',
    grade: student?.grade ?? '',
    studentNo: student?.studentNo ?? '',
    notes: student?.notes ?? '',
    active: student?.active ?? true,
    expectedDays: student?.expectedDays ?? [],
    guardians: (student?.guardians ?? []).map(({ id, name, email, relation, notify }) => ({
      guardianId: id,
      name,
      email,
      relation: formatRelation(relation),
      notify,
    })),
  };
}

export function toStudentFields(values: StudentFormValues): Omit<StudentCreate, 'id'> {
  return {
    ...values,
    grade: values.grade || null,
    studentNo: values.studentNo || null,
    expectedDays: values.expectedDays.map(({ weekday, startTime }) => ({ weekday, startTime })),
    guardians: values.guardians.map(({ guardianId, name, email, relation, notify }) => ({
      id: guardianId,
      name,
      email,
      relation: relation === getSelfLabel() ? SELF_RELATION : relation || null,
      notify,
    })),
  };
}

/** Applies the form's additions, removals and changed fields to the guardians that the student has now. */
function mergeGuardians(
  initial: GuardianValues[],
  edited: GuardianValues[],
  current: GuardianValues[],
): GuardianValues[] {
  const findIn = (guardians: GuardianValues[], { guardianId }: GuardianValues): GuardianValues | undefined =>
    guardians.find((guardian) => guardian.guardianId === guardianId);
  const remaining = current.flatMap((guardian) => {
    const before = findIn(initial, guardian);
    const after = findIn(edited, guardian);
    if (!before) return after ?? guardian;
    return after ? { ...guardian, ...pickChangedFields(before, after) } : [];
  });
  return [
    ...remaining,
    ...edited.filter((guardian) => !findIn(initial, guardian) && !findIn(current, guardian)),
  ];
}

/** Returns only what the user changed, so that the edit keeps what another device has changed since `initialValues`. */
export function toStudentUpdate(
  initialValues: StudentFormValues,
  values: StudentFormValues,
  currentValues: StudentFormValues,
): StudentUpdate {
  const update = pickChangedFields(toStudentFields(initialValues), toStudentFields(values));
  if (!update.guardians) return update;
  // The API replaces the whole list.
  const guardians = mergeGuardians(initialValues.guardians, values.guardians, currentValues.guardians);
  return { ...update, guardians: toStudentFields({ ...values, guardians }).guardians };
}
