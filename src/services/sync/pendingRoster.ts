import { normalizeForSearch } from '../../utils/kana';
import { ABSENT, getPresenceExpiry } from '../../utils/presence';
import { compareText } from '../../utils/text';
import type {
  EventCreate,
  GuardianInput,
  GuardianResponse,
  SchoolResponse,
  StudentResponse,
  StudentCreate,
  StudentUpdate,
} from '../api/schema';
import type { QueueRequest } from './queueEntry';

/** Changed students by id; null marks a deleted student. */
export type StudentChanges = Map<string, StudentResponse | null>;

type SchoolRules = Pick<SchoolResponse, 'timeZone' | 'pointsPerArrival'>;

/** Returns `student` as it is expected to be after the server saves `request`; null if it does not exist then. */
export function applyRequest(
  student: StudentResponse | null,
  request: QueueRequest,
  school: SchoolRules,
): StudentResponse | null {
  const { kind, method, body } = request;
  if (kind === 'student' && method === 'POST') return student ?? createStudent(body as StudentCreate);
  if (!student) return null;
  if (kind === 'student') return method === 'DELETE' ? null : editStudent(student, body as StudentUpdate);
  if (kind === 'event' && method === 'POST') return applyEvent(student, body as EventCreate, school);
  if (kind === 'points' && method === 'POST') {
    return { ...student, pointsTotal: student.pointsTotal + (body as { amount: number }).amount };
  }
  return student;
}

function createStudent(body: StudentCreate): StudentResponse {
  const defaults: StudentResponse = {
    id: body.id,
    name: body.name,
    reading: '',
    sortKey: '',
    studentNo: null,
    grade: null,
    notes: '',
    active: true,
    guardians: [],
    expectedDays: [],
    ...ABSENT,
    lastEventType: null,
    lastEventAt: null,
    pointsTotal: 0,
    createdAt: new Date().toISOString(),
  };
  return editStudent(defaults, body);
}

function createGuardian({ id, name, email, relation, notify }: GuardianInput): GuardianResponse {
  return {
    id: id ?? email,
    name: name ?? '',
    email,
    relation: relation ?? null,
    notify: notify ?? true,
    bouncedAt: null,
  };
}

function editStudent(student: StudentResponse, changes: StudentUpdate): StudentResponse {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const edited: StudentResponse = { ...student, ...Object.fromEntries(definedChanges) };
  if (changes.guardians) edited.guardians = changes.guardians.map(createGuardian);
  const isRenamed = 'name' in changes || 'reading' in changes;
  // The provisional key orders the student until the server supplies its own.
  return isRenamed ? { ...edited, sortKey: normalizeForSearch(edited.reading || edited.name) } : edited;
}

function applyEvent(
  student: StudentResponse,
  { type, at }: EventCreate,
  school: SchoolRules,
): StudentResponse {
  // Presence follows the latest event. An equal time means that the roster already includes this one.
  if (student.lastEventAt && Date.parse(at) <= Date.parse(student.lastEventAt)) return student;
  if (type === 'leave') return { ...student, ...ABSENT, lastEventType: type, lastEventAt: at };
  return {
    ...student,
    presence: 'in',
    presenceSince: at,
    presenceExpiresAt: getPresenceExpiry(at, school.timeZone).toISOString(),
    lastEventType: type,
    lastEventAt: at,
    pointsTotal: student.pointsTotal + school.pointsPerArrival,
  };
}

export function sortStudents(students: StudentResponse[]): StudentResponse[] {
  return students.sort((a, b) => compareText(a.sortKey, b.sortKey) || compareText(a.id, b.id));
}

/** Applies `changes` to a sorted roster. Unchanged students keep their identity, and a tap needs no sort. */
export function mergeStudents(students: StudentResponse[], changes: StudentChanges): StudentResponse[] {
  if (changes.size === 0) return students;

  const additions = new Map(changes);
  const merged: StudentResponse[] = [];
  let needsSort = false;
  for (const student of students) {
    const changed = changes.get(student.id);
    additions.delete(student.id);
    if (changed === null) continue;
    merged.push(changed ?? student);
    needsSort ||= changed !== undefined && changed.sortKey !== student.sortKey;
  }
  const added = [...additions.values()].filter((student) => student !== null);
  return needsSort || added.length > 0 ? sortStudents(merged.concat(added)) : merged;
}
