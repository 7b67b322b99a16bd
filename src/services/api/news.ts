import { apiClient } from './client';
import { ApiError } from './errors';
import type { News } from './schema';

/** An empty list rejects like any other failure, so that it never replaces the cached items. */
export async function fetchNews(): Promise<News> {
  const { data } = await apiClient.get<News>('/news');
  if (data.items.length === 0)
    throw new ApiError('feed_unavailable', { message: 'GET /news returned no items' });
  return data;
}
