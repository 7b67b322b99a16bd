import { randomUUID } from 'expo-crypto';

import type { QueueRequest } from '../sync/queueEntry';
import type { PointEntryCreate, PointEntryUpdate } from './schema';
import { getStudentRequestFields, type StudentReference } from './students';

type WriteFields = Pick<QueueRequest, 'method' | 'path' | 'body'>;

function buildPointsRequest(student: StudentReference, fields: WriteFields): QueueRequest {
  return { ...getStudentRequestFields(student), ...fields, kind: 'points', topics: ['points'] };
}

export function buildAddPointsRequest(
  student: StudentReference,
  fields: Pick<PointEntryCreate, 'amount' | 'reason'>,
): QueueRequest {
  const at = new Date().toISOString();
  const body: PointEntryCreate = { ...fields, id: randomUUID(), studentId: student.id, at };
  return buildPointsRequest(student, { method: 'POST', path: '/points', body });
}

export function buildUpdatePointsRequest(
  student: StudentReference,
  entryId: string,
  body: PointEntryUpdate,
): QueueRequest {
  return buildPointsRequest(student, { method: 'PATCH', path: `/points/${entryId}`, body });
}

export function buildDeletePointsRequest(student: StudentReference, entryId: string): QueueRequest {
  return buildPointsRequest(student, { method: 'DELETE', path: `/points/${entryId}` });
}
