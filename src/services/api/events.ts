import { randomUUID } from 'expo-crypto';

import type { QueueRequest, Topic } from '../sync/queueEntry';
import type { CorrectionMailResult, EventCreate, EventDeletion, EventType, EventUpdate } from './schema';
import { getStudentRequestFields, type StudentReference } from './students';

const EVENT_TOPICS: Topic[] = ['attendance', 'points', 'messages'];

function buildEventRequest(
  student: StudentReference,
  fields: Omit<EventCreate, 'id' | 'studentId'>,
): QueueRequest {
  const body: EventCreate = { ...fields, id: randomUUID(), studentId: student.id };
  return {
    ...getStudentRequestFields(student),
    kind: 'event',
    method: 'POST',
    path: '/events',
    body,
    topics: EVENT_TOPICS,
  };
}

export function buildCheckInRequest(student: StudentReference, type: EventType, at: Date): QueueRequest {
  return buildEventRequest(student, { type, at: at.toISOString() });
}

export function buildManualEventRequest(
  student: StudentReference,
  fields: Pick<EventCreate, 'type' | 'at' | 'sendMail'>,
): QueueRequest {
  return buildEventRequest(student, { ...fields, source: 'manual' });
}

function buildCorrectionRequest<TResponse>(
  student: StudentReference,
  fields: Pick<QueueRequest, 'method' | 'path' | 'body'>,
): QueueRequest<TResponse> {
  return { ...getStudentRequestFields(student), ...fields, kind: 'correction', topics: EVENT_TOPICS };
}

export function buildUpdateEventRequest(
  student: StudentReference,
  eventId: string,
  body: EventUpdate,
): QueueRequest {
  return buildCorrectionRequest(student, { method: 'PATCH', path: `/events/${eventId}`, body });
}

export function buildDeleteEventRequest(
  student: StudentReference,
  eventId: string,
): QueueRequest<EventDeletion> {
  return buildCorrectionRequest(student, { method: 'DELETE', path: `/events/${eventId}` });
}

export function buildCorrectionMailRequest(
  student: StudentReference,
  eventId: string,
): QueueRequest<CorrectionMailResult> {
  return buildCorrectionRequest(student, { method: 'POST', path: `/events/${eventId}/correction-mail` });
}
