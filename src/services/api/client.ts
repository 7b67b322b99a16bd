import { type AxiosResponse, create, isAxiosError } from 'axios';
import { z } from 'zod';

import { expireToken, useAuthStore } from '../../store/authStore';
import { recordServerTime, setOffline } from '../../store/connectionStore';
import { SECOND_MS } from '../../utils/dates';
import { ApiError, toApiError } from './errors';
import type { ErrorCode } from './schema';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const errorBodySchema = z.object({
  code: z.string(),
  field: z.string().nullish(),
  message: z.string().optional(),
});

/** Sends the Bearer token, tracks connectivity, and rejects with `ApiError`. `startApp` sets the base URL. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
});

apiClient.interceptors.request.use(
  (config) => {
    const { token } = useAuthStore.getState();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  },
  null,
  // The token is read during the call, so a request cannot pick up the token of a later session.
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    // The API never returns HTML, so this is a captive portal or a misconfigured proxy.
    if (String(response.headers['content-type']).startsWith('text/html'))
      throw handleUnreachable(response.status);
    handleReachable(response);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw toApiError(error);
    const { response } = error;
    const body = errorBodySchema.safeParse(response?.data).data;
    if (!response || !body) throw handleUnreachable(response?.status);

    handleReachable(response);
    const isCurrentToken =
      response.config.headers.Authorization === `Bearer ${useAuthStore.getState().token}`;
    if (body.code === 'unauthorized' && isCurrentToken) expireToken();
    throw new ApiError(body.code as ErrorCode, { ...body, status: response.status });
  },
);

function handleReachable(response: AxiosResponse): void {
  setOffline(false);
  recordServerTime(Date.parse(String(response.headers.date)));
}

function handleUnreachable(status: number | undefined): ApiError {
  setOffline(true);
  return new ApiError('network_error', { status });
}
