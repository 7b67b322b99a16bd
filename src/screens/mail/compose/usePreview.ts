import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPreview } from '../../../services/api/messages';
import type { MessagePreview } from '../../../services/api/schema';
import { MAX_LENGTHS } from '../mailText';
import { toAudience, type Draft } from './draft';

/** Returns what the server would send for `draft`. The previous result stays while the next one loads. */
export function usePreview({ audience, subject, body }: Omit<Draft, 'kind'>): UseQueryResult<MessagePreview> {
  const request = {
    audience: toAudience(audience),
    subject: subject.slice(0, MAX_LENGTHS.subject),
    body: body.slice(0, MAX_LENGTHS.body),
  };
  return useQuery({
    // The recipients change with the roster, not with the outbox.
    queryKey: ['students', 'mailPreview', request],
    queryFn: () => fetchPreview(request),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
}
