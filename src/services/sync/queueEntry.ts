import { z } from 'zod';

export const topicSchema = z.enum([
  'school',
  'students',
  'attendance',
  'points',
  'messages',
  'templates',
  'schedule',
]);

export type Topic = z.infer<typeof topicSchema>;

const queueRequestSchema = z.object({
  /** `event`, `student` and `points` requests are applied on top of the roster while they wait. */
  kind: z.enum(['event', 'correction', 'student', 'points', 'schedule', 'template', 'message', 'school']),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  /** The path with any query string, such as `/students/<id>`. */
  path: z.string(),
  /** The JSON body. A create must carry a client-generated `id`, because a request can be sent twice. */
  body: z.unknown().optional(),
  /** Identifies the entry in the staff list: a student's name, a title or a subject. */
  label: z.string(),
  studentId: z.string().optional(),
  /** An entry that has waited this long goes to the staff list instead of being sent. */
  expiresAfterMs: z.number().optional(),
  /** The topics to refetch once the server has saved the request. */
  topics: z.array(topicSchema),
});

/** A write to the API. `TResponse` is the type of its response body. */
export type QueueRequest<TResponse = unknown> = z.infer<typeof queueRequestSchema> & {
  /** Carries `TResponse` for type inference; never set. */
  responseType?: TResponse;
};

export const queueEntrySchema = z.object({
  id: z.string(),
  accountId: z.string(),
  /** The position in the queue. `createdAt` cannot order entries, because the device's clock can change. */
  sequence: z.number(),
  createdAt: z.number(),
  /** Epoch milliseconds after which the entry is not sent. */
  expiresAt: z.number().nullable(),
  request: queueRequestSchema,
  /** The error code that moved the entry to the staff list; null while it waits to be sent. */
  failureCode: z.string().nullable(),
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function isWaiting(entry: QueueEntry): boolean {
  return entry.failureCode === null;
}

export function listWaitingEntries(entries: QueueEntry[], kind: QueueRequest['kind']): QueueEntry[] {
  return entries.filter((entry) => isWaiting(entry) && entry.request.kind === kind);
}
