import { randomUUID } from 'expo-crypto';

import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import { MESSAGE_EXPIRY_MS } from './messages';
import type { ExpectedDaysUpdate, LateMailCreate, PromotionCreate, PromotionPreview, Today } from './schema';
import { describeStudent, type StudentReference } from './students';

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
    ...describeStudent(student),
    kind: 'correction',
    method: isAbsent ? 'PUT' : 'DELETE',
    path: `/students/${student.id}/absences/${date}`,
    topics: ['attendance'],
  };
}

export function buildLateMailRequest(student: StudentReference): QueueRequest {
  const body: LateMailCreate = { id: randomUUID() };
  return {
    ...describeStudent(student),
    kind: 'message',
    method: 'POST',
    path: `/students/${student.id}/late-mail`,
    body,
    expiresAfterMs: MESSAGE_EXPIRY_MS,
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
