import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Skeleton, Text } from '../../../components/ui';
import type { StudentStatistics } from '../../../services/api/schema';
import { spacing } from '../../../styles/theme';
import { AttendanceChart } from './AttendanceChart';
import { CHART_HEIGHT } from './ChartFrame';
import { PointsChart } from './PointsChart';

interface StudentChartsProps {
  query: UseQueryResult<StudentStatistics>;
  isWide: boolean;
}

export function StudentCharts({ query, isWide }: StudentChartsProps): ReactElement {
  const { t } = useTranslation(['studentDetail', 'common']);
  const { data, error } = query;
  if (!data && error) {
    return (
      <Banner
        message={t('chartsFailed')}
        action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
      />
    );
  }

  const cardStyle = [styles.card, isWide && styles.column];
  return (
    <View style={[styles.charts, isWide && styles.row]}>
      <Card style={cardStyle}>
        <Text role="heading" variant="label">
          {t('attendanceChart.title')}
        </Text>
        {data ? <AttendanceChart weeks={data.weeks} /> : <Skeleton height={CHART_HEIGHT} />}
      </Card>
      <Card style={cardStyle}>
        <Text role="heading" variant="label">
          {t('pointsChart.title')}
        </Text>
        {data ? (
          <PointsChart samples={data.balances} now={query.dataUpdatedAt} />
        ) : (
          <Skeleton height={CHART_HEIGHT} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { gap: spacing.xs },
});
