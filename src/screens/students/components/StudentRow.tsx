import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Icon, ListRow, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import type { StudentResponse } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';
import { hasBouncedAddress } from '../rosterView';

interface StudentRowProps {
  student: StudentResponse;
  isSelected: boolean;
  onPress: (studentId: string) => void;
}

export function StudentRow({ student, isSelected, onPress }: StudentRowProps): ReactElement {
  const { t } = useTranslation('students');
  const detailColor = isSelected ? colors.textSecondary : colors.textMuted;
  const labels = [student.grade, student.studentNo && t('studentNo', { studentNo: student.studentNo })];
  const prefix = labels.filter(Boolean).join('・');

  return (
    <View>
      <ListRow
        padded
        selected={isSelected}
        title={student.name}
        titleColor={student.active ? undefined : colors.textSecondary}
        leading={
          <Avatar name={student.name} tone={student.active ? 'primary' : 'neutral'} solid={isSelected} />
        }
        subtitle={
          <View style={styles.details}>
            {prefix !== '' && (
              <Text variant="caption" color={detailColor} numberOfLines={1} style={styles.prefix}>
                {prefix}
              </Text>
            )}
            <View style={styles.detail}>
              <Icon name="star" size={11} color={colors.warning} />
              <Text variant="caption" color={detailColor}>
                {t('points', { points: student.pointsTotal })}
              </Text>
            </View>
            {hasBouncedAddress(student) && (
              <View style={styles.detail}>
                <Icon name="exclamation-circle" size={11} color={colors.dangerText} />
                <Text variant="caption" bold color={colors.dangerText}>
                  {t('bounced')}
                </Text>
              </View>
            )}
          </View>
        }
        trailing={<StudentStatus student={student} />}
        onPress={() => onPress(student.id)}
      />
      <View style={styles.separator} />
    </View>
  );
}

function StudentStatus({ student }: { student: StudentResponse }): ReactElement {
  const { t } = useTranslation('students');
  const { formatTime } = useDates();
  if (student.presenceSince) {
    const label = t('present', { time: formatTime(student.presenceSince) });
    return <Badge tone="success" icon="check" label={label} />;
  }
  return student.active ? <Badge label={t('absent')} /> : <Badge icon="pause" label={t('inactive')} />;
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  prefix: { flexShrink: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
});
