import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import type { StudentResponse, StudentStatistics } from '../../../services/api/schema';
import { spacing } from '../../../styles/theme';
import { MISSING_VALUE } from '../../../utils/text';

interface StudentStatsProps {
  student: StudentResponse;
  /** Undefined until loaded. The roster's values are shown without it. */
  statistics: StudentStatistics | undefined;
}

export function StudentStats({ student, statistics }: StudentStatsProps): ReactElement {
  const { t } = useTranslation('studentDetail');
  const { formatTime } = useDates();
  const arrivalCount = statistics?.weeks.reduce((total, week) => total + week.arrivalCount, 0);
  const arrivedAt = student.presenceSince ?? statistics?.arrivedTodayAt;
  return (
    <View style={styles.row}>
      <StatCard tone="warning" label={t('stats.points')} value={student.pointsTotal} />
      <StatCard tone="primary" label={t('stats.arrivals')} value={arrivalCount ?? MISSING_VALUE} />
      <StatCard
        tone="success"
        label={t('stats.arrivedToday')}
        value={arrivedAt ? formatTime(arrivedAt) : MISSING_VALUE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
