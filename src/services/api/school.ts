import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import type { PinChange, SchoolCreate, SchoolResponse, SchoolUpdate } from './schema';

export async function createSchool(body: SchoolCreate): Promise<SchoolResponse> {
  return (await apiClient.post<SchoolResponse>('/school', body)).data;
}

export async function changePin(body: PinChange): Promise<SchoolResponse> {
  return (await apiClient.post<SchoolResponse>('/school/change-pin', body)).data;
}

export function buildUpdateSchoolRequest(body: SchoolUpdate, label: string): QueueRequest<SchoolResponse> {
  return { kind: 'school', method: 'PATCH', path: '/school', body, label, topics: ['school'] };
}
