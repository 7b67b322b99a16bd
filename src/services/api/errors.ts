import type { ErrorCode } from './schema';

/** Failures that have no API error code: no API response arrived, or the device could not store the request. */
type ClientErrorCode = 'network_error' | 'storage_error' | 'entry_expired' | 'unknown_error';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

interface ApiErrorDetails {
  status?: number;
  field?: string | null;
  message?: string;
}

/** The only error type that `apiClient` rejects with. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;
  /** The dotted path of the refused field, such as `guardians.0.email`. */
  readonly field: string | null;

  constructor(code: ApiErrorCode, { status, field, message }: ApiErrorDetails = {}) {
    super(message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.field = field ?? null;
  }

  /** Whether the same request may succeed later. */
  get isRetryable(): boolean {
    return this.code === 'network_error' || this.status === 429 || (this.status ?? 0) >= 500;
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('unknown_error', { message: String(error) });
}
