import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Icon, type IconName, Text } from '../../../components/ui';
import { useWeekdayNames } from '../../../hooks/useWeekdayNames';
import type { StudentResponse } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';
import { formatRelation } from '../studentForm';

/** The student's guardians, expected days and notes, after any reason that mail cannot be delivered. */
export function StudentFacts({ student }: { student: StudentResponse }): ReactElement {
  const { t } = useTranslation(['studentDetail', 'studentEdit', 'students']);
  const navigation = useNavigation();
  const getWeekdayName = useWeekdayNames();
  const { guardians, expectedDays, notes } = student;
  const editStudent = (): void => navigation.navigate('StudentEdit', { studentId: student.id });
  const bouncedEmails = guardians.filter(({ bouncedAt }) => bouncedAt).map(({ email }) => email);
  const guardianNames = guardians.map(({ name, email, relation }) =>
    relation
      ? t('guardianWithRelation', { name: name || email, relation: formatRelation(relation) })
      : name || email,
  );
  const dayNames = expectedDays.map(({ weekday, startTime }) => `${getWeekdayName(weekday)} ${startTime}`);

  return (
    <View style={styles.facts}>
      {guardians.length === 0 && (
        <Banner message={t('noGuardians')} action={{ label: t('addGuardian'), onPress: editStudent }} />
      )}
      {bouncedEmails.length > 0 && (
        <Banner
          tone="danger"
          message={t('bounced', { email: bouncedEmails.join(', ') })}
          action={{ label: t('fixAddress'), onPress: editStudent }}
        />
      )}
      <View style={styles.lines}>
        <Fact icon="envelope" label={t('studentEdit:guardians.title')} text={guardianNames.join('・')} />
        <Fact icon="calendar-check" label={t('students:expectedDays.title')} text={dayNames.join('・')} />
        <Fact icon="sticky-note" label={t('studentEdit:notes')} text={notes} />
      </View>
    </View>
  );
}

function Fact({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} size={13} color={colors.textMuted} />
      </View>
      <Text color={colors.textSecondary} numberOfLines={4} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
  icon: { width: 16, height: 20, alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
