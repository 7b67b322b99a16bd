import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, type AxiosResponse } from 'axios';

import { apiClient } from '../../src/services/api/client';
import type { ErrorCode, SchoolResponse, StudentResponse } from '../../src/services/api/schema';
import { setSecureStorage } from '../../src/services/storage/secrets';
import { cancelRetry } from '../../src/services/sync/queueSender';
import { refreshRoster } from '../../src/services/sync/rosterSync';
import { startSession } from '../../src/services/sync/session';
import { setSchool } from '../../src/store/schoolStore';
import { createSchool, createToken } from './apiRecords';
import { createMemorySecureStorage } from './memoryAdapters';

export interface StubRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  authorization: string;
}

/** `offline` fails the request with no response. */
export type StubResponse = { status: number; data?: unknown; headers?: Record<string, string> } | 'offline';

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  field: string | null = null,
): StubResponse {
  return { status, data: { code, field, message: code } };
}

/** Replaces the network under `apiClient` with `handler`, and returns the list that records each request. */
export function stubApi(
  handler: (request: StubRequest) => StubResponse | Promise<StubResponse>,
): StubRequest[] {
  const requests: StubRequest[] = [];
  apiClient.defaults.adapter = async (config) => {
    const request: StubRequest = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
      authorization: String(config.headers.Authorization),
    };
    requests.push(request);
    const result = await handler(request);
    if (result === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response: AxiosResponse = { data: '', headers: {}, ...result, statusText: '', config };
    if (response.status < 300) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return requests;
}

interface TestSession {
  accountId?: string;
  school?: Partial<SchoolResponse>;
  students?: StudentResponse[];
}

/** Signs in on an empty device, loads the school and roster, and leaves the API unreachable until `stubApi`. */
export async function startTestSession({
  accountId = 'operator',
  school,
  students = [],
}: TestSession = {}): Promise<void> {
  cancelRetry();
  await AsyncStorage.clear();
  setSecureStorage(createMemorySecureStorage());
  await startSession(createToken(accountId));
  await setSchool(createSchool(school));
  stubApi(() => ({ status: 200, data: { items: students } }));
  await refreshRoster();
  stubApi(() => 'offline');
}
