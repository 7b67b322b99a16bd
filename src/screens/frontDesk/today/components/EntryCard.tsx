import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showSubmitToast } from '../../../../components/common/showSubmitToast';
import { Avatar, Badge, Button, Card, ListRow, Text } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { buildLateMailRequest } from '../../../../services/api/frontDesk';
import type { StudentResponse, TodayExpectation } from '../../../../services/api/schema';
import { colors, spacing } from '../../../../styles/theme';
import { formatGradeAndNumber } from '../../../../utils/studentLabels';
import type { BoardEntry } from '../todayBoard';

export function EntryCard({ entry, onPress }: { entry: BoardEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation('frontDesk');
  const { formatTime } = useDates();
  const { section, student, visit, expectation } = entry;

  function getBadge(): ComponentProps<typeof Badge> {
    if (section === 'present' && student.presenceSince) {
      return {
        tone: 'success',
        icon: 'check',
        label: t('since', { time: formatTime(student.presenceSince) }),
      };
    }
    if (expectation) {
      const time = formatTime(expectation.expectedAt);
      return expectation.isLate
        ? { tone: 'danger', label: t('late', { time }) }
        : { tone: 'warning', label: t('expectedAt', { time }) };
    }
    if (!visit) return { label: t('absent') };
    return {
      label: [visit.arrivedAt, visit.leftAt].map((time) => (time ? formatTime(time) : '?')).join(' – '),
    };
  }
  const badge = getBadge();

  return (
    <Card accentColor={expectation?.isLate ? colors.danger : undefined} style={styles.card}>
      <ListRow
        leading={<Avatar name={student.name} tone={badge.tone ?? 'neutral'} />}
        title={student.name}
        subtitle={formatGradeAndNumber(student)}
        trailing={<Badge {...badge} />}
        onPress={onPress}
      />
      {expectation?.isLate && (
        <View style={styles.footer}>
          <LateMailAction key={student.id} student={student} expectation={expectation} />
        </View>
      )}
    </Card>
  );
}

interface LateMailActionProps {
  student: StudentResponse;
  expectation: TodayExpectation;
}

function LateMailAction({ student, expectation }: LateMailActionProps): ReactElement {
  const { t } = useTranslation('frontDesk');
  const { formatTime } = useDates();
  const { submit, isSubmitting } = useSubmit();

  async function mailGuardians(): Promise<void> {
    showSubmitToast(await submit(buildLateMailRequest(student)), t('mailQueued'));
  }

  if (expectation.guardiansMailedAt)
    return <Text muted>{t('mailedAt', { time: formatTime(expectation.guardiansMailedAt) })}</Text>;
  if (!expectation.hasGuardians) return <Text muted>{t('noGuardians')}</Text>;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="envelope"
      label={t('mailGuardians')}
      accessibilityLabel={t('mailGuardiansOf', { name: student.name })}
      loading={isSubmitting}
      onPress={() => void mailGuardians()}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: 0 },
  footer: { paddingBottom: spacing.md },
});
