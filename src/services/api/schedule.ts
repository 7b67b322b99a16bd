import { randomUUID } from 'expo-crypto';

import type { DateRange } from '../../utils/calendarDates';
import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import type {
  ScheduleCategoryList,
  ScheduleItemCreate,
  ScheduleItemResponse,
  ScheduleItemUpdate,
  ScheduleResponse,
  SeriesScope,
} from './schema';

/** The prefix of the calendar's query keys, each of which ends with its `DateRange`. */
export const RANGE_QUERY_KEY = ['schedule', 'range'];

type ItemIdentity = Pick<ScheduleItemResponse, 'id' | 'title'>;

export async function fetchSchedule(range: DateRange): Promise<ScheduleResponse> {
  return (await apiClient.get<ScheduleResponse>('/schedule', { params: range })).data;
}

export async function fetchScheduleCategories(): Promise<string[]> {
  return (await apiClient.get<ScheduleCategoryList>('/schedule/categories')).data.items;
}

function buildRequest(method: QueueRequest['method'], path: string, label: string): QueueRequest {
  // A closed day changes who is expected, so the front desk is refetched too.
  return { kind: 'schedule', method, path, label, topics: ['schedule', 'attendance'] };
}

function getItemPath(itemId: string, scope: SeriesScope): string {
  return `/schedule/${itemId}?scope=${scope}`;
}

/** The inverse of `getItemPath`, for a request that waits in the queue. */
export function parseItemPath(path: string): { itemId: string | undefined; scope: SeriesScope } {
  return { itemId: path.split(/[/?]/)[2], scope: path.endsWith('following') ? 'following' : 'this' };
}

export function buildCreateItemRequest(fields: Omit<ScheduleItemCreate, 'id'>): QueueRequest {
  const body: ScheduleItemCreate = { ...fields, id: randomUUID() };
  return { ...buildRequest('POST', '/schedule', body.title), body };
}

export function buildUpdateItemRequest(
  item: ItemIdentity,
  body: ScheduleItemUpdate,
  scope: SeriesScope,
): QueueRequest {
  return { ...buildRequest('PATCH', getItemPath(item.id, scope), body.title ?? item.title), body };
}

export function buildDeleteItemRequest(item: ItemIdentity, scope: SeriesScope): QueueRequest {
  return buildRequest('DELETE', getItemPath(item.id, scope), item.title);
}
