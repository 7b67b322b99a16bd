import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, Section, SkeletonList } from '../../../components/ui';
import type { CachedQuery } from '../../../hooks/useCachedQuery';
import { useDates } from '../../../hooks/useDates';
import type { News, NewsItem } from '../../../services/api/schema';
import { CacheAgeBanner } from './CacheAgeBanner';

interface NewsSectionProps {
  query: CachedQuery<News>;
  onOpenItem: (item: NewsItem) => void;
}

export function NewsSection({ query, onOpenItem }: NewsSectionProps): ReactElement {
  const { t } = useTranslation(['feeds', 'common']);
  const { formatDate } = useDates();

  return (
    <Section title={t('news.title')}>
      <CacheAgeBanner query={query} />
      {query.data ? (
        <Card divided>
          {query.data.items.map((item) => (
            <ListRow
              key={`${item.url} ${item.title}`}
              title={item.title}
              subtitle={[item.published && formatDate(item.published, 'monthDay'), item.source]
                .filter(Boolean)
                .join(' · ')}
              chevron
              onPress={() => onOpenItem(item)}
            />
          ))}
        </Card>
      ) : (
        <Card>
          {query.isLoading ? (
            <SkeletonList rowCount={5} />
          ) : (
            <EmptyState
              compact
              icon="newspaper"
              title={t('news.empty')}
              message={t('news.emptyHint')}
              action={{ label: t('common:retry'), icon: 'redo', onPress: () => void query.refetch() }}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
