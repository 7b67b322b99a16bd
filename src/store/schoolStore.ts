import { create } from 'zustand';

import { apiClient } from '../services/api/client';
import { toApiError } from '../services/api/errors';
import type { SchoolResponse } from '../services/api/schema';
import { loadCachedSchool, saveCachedSchool } from '../services/storage/schoolCache';
import { logStorageError } from '../services/storage/storedValue';
import { DEFAULT_TIME_ZONE } from '../utils/dates';
import { getAccountId } from './authStore';

interface SchoolState {
  school: SchoolResponse | null;
  /** `missing`: the account has no school yet. `error`: the request failed and nothing is cached. */
  status: 'loading' | 'missing' | 'ready' | 'error';
}

export const useSchoolStore = create<SchoolState>(() => ({ school: null, status: 'loading' }));

/** Orders the writes to the store, since responses can arrive in any order. */
let lastSequence = 0;
let appliedSequence = 0;

export function selectTimeZone(state: SchoolState): string {
  return state.school?.timeZone ?? DEFAULT_TIME_ZONE;
}

export async function loadSchool(): Promise<void> {
  const school = await loadCachedSchool();
  useSchoolStore.setState({ school, status: school ? 'ready' : 'loading' });
}

export function setSchool(school: SchoolResponse): Promise<void> {
  return applySchool(school, ++lastSequence);
}

async function applySchool(school: SchoolResponse, sequence: number): Promise<void> {
  if (sequence < appliedSequence) return;
  appliedSequence = sequence;
  useSchoolStore.setState({ school, status: 'ready' });
  await saveCachedSchool(school).catch(logStorageError);
}

/** Fetches the school. Never rejects: a failure keeps the cached school or sets `status`. */
export async function refreshSchool(): Promise<void> {
  const accountId = getAccountId();
  const sequence = ++lastSequence;
  try {
    const { data } = await apiClient.get<SchoolResponse>('/school');
    if (accountId === getAccountId()) await applySchool(data, sequence);
  } catch (error) {
    const { school, status } = useSchoolStore.getState();
    if (accountId !== getAccountId() || school || status === 'missing') return;
    useSchoolStore.setState({ status: toApiError(error).code === 'school_not_set_up' ? 'missing' : 'error' });
  }
}
