import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaledText, useDisplayScale } from '../../../components/common/ScaledText';
import { Icon } from '../../../components/ui';
import { useCacheAge } from '../../../hooks/useCacheAge';
import { useDates } from '../../../hooks/useDates';
import { useNews } from '../../../hooks/useFeeds';
import { useLayout } from '../../../hooks/useLayout';
import { signageColors, spacing } from '../../../styles/theme';
import { CacheAge } from './CacheAge';
import { Panel, PanelMessage, PanelSkeleton } from './Panel';

const HEADLINE_COUNT = 3;

/** Headlines are not links, because a web view would let a visitor browse from the locked device. */
export function HeadlinesPanel({ today }: { today: string }): ReactElement {
  const { t } = useTranslation('feeds');
  const { formatDate } = useDates();
  const { isTablet } = useLayout();
  const scale = useDisplayScale();
  const query = useNews(today);
  const age = useCacheAge(query);

  return (
    <Panel title={t('news.title')} hideTitle>
      {query.data?.items.slice(0, HEADLINE_COUNT).map(({ title, url, published }) => (
        <View key={`${url} ${title}`} style={[styles.row, { minHeight: 32 * scale }]}>
          <Icon name="newspaper" size={19 * scale} color={signageColors.caption} />
          <ScaledText size={19} numberOfLines={isTablet ? 1 : 2} style={styles.title}>
            {title}
          </ScaledText>
          {published && (
            <ScaledText size={13} color={signageColors.caption}>
              {formatDate(published, 'monthDay')}
            </ScaledText>
          )}
        </View>
      ))}
      {age && <CacheAge text={age} />}
      {query.isLoading && <PanelSkeleton />}
      {!query.isLoading && !query.data && <PanelMessage icon="newspaper" text={t('news.empty')} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
