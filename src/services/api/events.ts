import { randomUUID } from 'expo-crypto';

import type { QueueRequest } from '../sync/queueEntry';
import type { EventCreate, EventType, StudentResponse } from './schema';

export function buildCheckInRequest(student: StudentResponse, type: EventType, at: Date): QueueRequest {
  const body: EventCreate = { id: randomUUID(), studentId: student.id, type, at: at.toISOString() };
  return {
    kind: 'event',
    method: 'POST',
    path: '/events',
    body,
    label: student.name,
    studentId: student.id,
    topics: ['attendance', 'points', 'messages'],
  };
}
