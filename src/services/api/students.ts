import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import type {
  DecliningStudent,
  DecliningStudentList,
  HistoryPage,
  StudentCreate,
  StudentResponse,
  StudentStatistics,
  StudentUpdate,
} from './schema';

export type StudentReference = Pick<StudentResponse, 'id' | 'name'>;

export type HistoryItem = HistoryPage['items'][number];

/** Returns the fields that tie a queued request to a student. */
export function getStudentRequestFields({
  id,
  name,
}: StudentReference): Pick<QueueRequest, 'label' | 'studentId'> {
  return { label: name, studentId: id };
}

export function buildCreateStudentRequest(body: StudentCreate): QueueRequest {
  return {
    ...getStudentRequestFields(body),
    kind: 'student',
    method: 'POST',
    path: '/students',
    body,
    topics: ['attendance'],
  };
}

export function buildUpdateStudentRequest(student: StudentReference, body: StudentUpdate): QueueRequest {
  return {
    ...getStudentRequestFields(student),
    kind: 'student',
    method: 'PATCH',
    path: `/students/${student.id}`,
    body,
    topics: ['attendance'],
  };
}

export function buildDeleteStudentRequest(student: StudentReference): QueueRequest {
  return {
    ...getStudentRequestFields(student),
    kind: 'student',
    method: 'DELETE',
    path: `/students/${student.id}`,
    topics: ['attendance'],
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
