import { randomUUID } from 'expo-crypto';

import type { QueueRequest, Topic } from '../sync/queueEntry';
import type { CorrectionMailResult, EventCreate, EventDeletion, EventUpdate } from './schema';
import { describeStudent, type StudentReference } from './students';

const EVENT_TOPICS: Topic[] = ['attendance', 'points', 'messages'];

export function buildManualEventRequest(
  student: StudentReference,
  fields: Pick<EventCreate, 'type' | 'at' | 'sendMail'>,
): QueueRequest {
  const body: EventCreate = { ...fields, id: randomUUID(), studentId: student.id, source: 'manual' };
  return {
    ...describeStudent(student),
    kind: 'event',
    method: 'POST',
    path: '/events',
    body,
    topics: EVENT_TOPICS,
  };
}

function buildCorrectionRequest<TResponse>(
  student: StudentReference,
  fields: Pick<QueueRequest, 'method' | 'path' | 'body'>,
): QueueRequest<TResponse> {
  return { ...describeStudent(student), ...fields, kind: 'correction', topics: EVENT_TOPICS };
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
