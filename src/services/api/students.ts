import { randomUUID } from 'expo-crypto';

import { MINUTE_MS } from '../../utils/dates';
import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import type {
  AddressCheckCreate,
  DecliningStudent,
  DecliningStudentList,
  GuardianResponse,
  HistoryPage,
  StudentCreate,
  StudentResponse,
  StudentStatistics,
  StudentUpdate,
} from './schema';

export type StudentReference = Pick<StudentResponse, 'id' | 'name'>;

export type HistoryItem = HistoryPage['items'][number];

const TEST_MAIL_EXPIRY_MS = 30 * MINUTE_MS;

/** Returns the fields that tie a queued request to a student. */
export function describeStudent({ id, name }: StudentReference): Pick<QueueRequest, 'label' | 'studentId'> {
  return { label: name, studentId: id };
}

export function buildCreateStudentRequest(body: StudentCreate): QueueRequest {
  return {
    ...describeStudent(body),
    kind: 'student',
    method: 'POST',
    path: '/students',
    body,
    topics: ['attendance'],
  };
}

export function buildUpdateStudentRequest(student: StudentReference, body: StudentUpdate): QueueRequest {
  return {
    ...describeStudent(student),
    kind: 'student',
    method: 'PATCH',
    path: `/students/${student.id}`,
    body,
    topics: ['attendance'],
  };
}

export function buildDeleteStudentRequest(student: StudentReference): QueueRequest {
  return {
    ...describeStudent(student),
    kind: 'student',
    method: 'DELETE',
    path: `/students/${student.id}`,
    topics: ['attendance'],
  };
}

export function buildTestMailRequest(guardian: GuardianResponse): QueueRequest {
  const body: AddressCheckCreate = { id: randomUUID(), guardianId: guardian.id };
  return {
    kind: 'message',
    method: 'POST',
    path: '/messages/test',
    body,
    label: guardian.email,
    expiresAfterMs: TEST_MAIL_EXPIRY_MS,
    topics: ['messages'],
  };
}

export async function fetchDecliningStudents(): Promise<DecliningStudent[]> {
  return (await apiClient.get<DecliningStudentList>('/reports/declining-attendance')).data.items;
}

export async function fetchStudentStatistics(studentId: string): Promise<StudentStatistics> {
  return (await apiClient.get<StudentStatistics>(`/students/${studentId}/statistics`)).data;
}

export async function fetchStudentHistory(studentId: string, cursor: string | null): Promise<HistoryPage> {
  return (await apiClient.get<HistoryPage>(`/students/${studentId}/history`, { params: { cursor } })).data;
}
