import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Icon, type IconName, ListRow, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import type { DecliningStudent, StudentResponse } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';
import { formatGradeAndNumber } from '../../../utils/studentLabels';
import { hasBouncedAddress } from '../rosterView';

interface StudentRowProps {
  student: StudentResponse;
  /** Shown while the list is filtered by declining attendance. */
  decline: DecliningStudent | undefined;
  isSelected: boolean;
  onPress: (studentId: string) => void;
}

export function StudentRow({ student, decline, isSelected, onPress }: StudentRowProps): ReactElement {
  const { t } = useTranslation('students');
  const detailColor = isSelected ? colors.textSecondary : colors.textMuted;
  const prefix = formatGradeAndNumber(student);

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
              <Text variant="caption" color={detailColor} numberOfLines={1} style={styles.shrinkable}>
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
              <Marker icon="exclamation-circle" color={colors.dangerText} label={t('bounced')} />
            )}
            {decline && (
              <Marker
                icon="arrow-down"
                color={colors.warningText}
                label={t('decline', {
                  count: decline.recentDayCount,
                  usualCount: Math.round(decline.usualDayCount),
                })}
              />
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

function Marker({ icon, color, label }: { icon: IconName; color: string; label: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={11} color={color} />
      <Text variant="caption" bold color={color} style={styles.shrinkable}>
        {label}
      </Text>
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
  shrinkable: { flexShrink: 1 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
});
