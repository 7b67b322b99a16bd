import { randomUUID } from 'expo-crypto';

import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import { buildMailRequest } from './messages';
import type { ExpectedDaysUpdate, LateMailCreate, PromotionCreate, PromotionPreview, Today } from './schema';
import { getStudentRequestFields, type StudentReference } from './students';

export async function fetchToday(): Promise<Today> {
  return (await apiClient.get<Today>('/today')).data;
}

export async function fetchPromotionPreview(): Promise<PromotionPreview> {
  return (await apiClient.get<PromotionPreview>('/promotions/preview')).data;
}

export function buildAbsenceRequest(
  student: StudentReference,
  date: string,
  isAbsent: boolean,
): QueueRequest {
  return {
    ...getStudentRequestFields(student),
    kind: 'correction',
    method: isAbsent ? 'PUT' : 'DELETE',
    path: `/students/${student.id}/absences/${date}`,
    topics: ['attendance'],
  };
}

export function buildLateMailRequest(student: StudentReference): QueueRequest {
  const body: LateMailCreate = { id: randomUUID() };
  return {
    ...buildMailRequest(`/students/${student.id}/late-mail`, body, student.name),
    topics: ['attendance', 'messages'],
  };
}

export function buildExpectedDaysRequest(body: ExpectedDaysUpdate, label: string): QueueRequest {
  return {
    kind: 'student',
    method: 'PUT',
    path: '/students/expected-days',
    body,
    label,
    topics: ['students', 'attendance'],
  };
}

export function buildPromotionRequest(body: PromotionCreate, label: string): QueueRequest {
  return {
    kind: 'student',
    method: 'POST',
    path: '/promotions',
    body,
    label,
    topics: ['students', 'attendance'],
  };
}
