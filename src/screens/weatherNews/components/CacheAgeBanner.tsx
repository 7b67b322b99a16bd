import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useCacheAge } from '../../../hooks/useCacheAge';
import type { CachedQuery } from '../../../hooks/useCachedQuery';

interface CacheAgeBannerProps {
  query: CachedQuery<{ fetchedAt: string | null }>;
}

export function CacheAgeBanner({ query }: CacheAgeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const age = useCacheAge(query);
  if (!age) return null;
  return (
    <Banner
      icon="history"
      message={age}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}
