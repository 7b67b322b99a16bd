import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TemplateResponse } from '../services/api/schema';
import { fetchTemplates } from '../services/api/templates';
import { useAuthStore } from '../store/authStore';
import { useSchoolStore } from '../store/schoolStore';

/** Returns the school's templates of every category. The first fetch stores the built-in ones. */
export function useTemplates(): UseQueryResult<TemplateResponse[]> {
  const accountId = useAuthStore((state) => state.account?.id);
  const language = useSchoolStore((state) => state.school?.language);
  return useQuery({
    queryKey: ['templates', accountId],
    queryFn: accountId && language ? () => fetchTemplates(language) : skipToken,
  });
}
