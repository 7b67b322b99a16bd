import { useAuthStore } from '../../store/authStore';
import { MINUTE_MS } from '../../utils/dates';
import type { PickedFile } from '../device/types';
import { apiClient } from './client';
import type { Dataset, DatasetCounts, ImportOptions, ImportResult, ResetRequest } from './schema';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
/** A file at the size limit, or a reset of years of history, takes minutes. */
const BULK_TIMEOUT_MS = 30 * MINUTE_MS;

interface ImportRequest {
  dataset: Dataset;
  file: PickedFile;
  options: ImportOptions;
  dryRun: boolean;
  signal?: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (progress: number) => void;
}

export async function fetchDatasetCounts(): Promise<DatasetCounts> {
  return (await apiClient.get<DatasetCounts>('/datasets')).data;
}

export async function importDataset(request: ImportRequest): Promise<ImportResult> {
  const body = new FormData();
  request.file.appendTo(body, 'file');
  body.append('options', JSON.stringify(request.options));
  const response = await apiClient.post<ImportResult>(`/import/${request.dataset}`, body, {
    params: { dryRun: request.dryRun },
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: BULK_TIMEOUT_MS,
    signal: request.signal,
    onUploadProgress: ({ progress }) => request.onUploadProgress?.(progress ?? 0),
  });
  return response.data;
}

export async function resetDataset(dataset: Dataset, body: ResetRequest): Promise<DatasetCounts> {
  return (await apiClient.post<DatasetCounts>(`/reset/${dataset}`, body, { timeout: BULK_TIMEOUT_MS })).data;
}

/** Returns what a native download needs to fetch `path` from the API. */
export function buildDownloadRequest(path: string): { url: string; headers: Record<string, string> } {
  return {
    url: apiClient.getUri({ url: path }),
    headers: { Authorization: `Bearer ${useAuthStore.getState().token}` },
  };
}
