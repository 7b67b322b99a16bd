import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, IconButton, Text } from '../../../components/ui';
import type { StudentResponse } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';
import { formatGradeAndNumber } from '../../../utils/studentLabels';

interface StudentHeaderProps {
  student: StudentResponse;
  /** Puts the actions beside the name instead of under it. */
  isWide: boolean;
  onAddPoints: () => void;
}

export function StudentHeader({ student, isWide, onAddPoints }: StudentHeaderProps): ReactElement {
  const { t } = useTranslation(['studentDetail', 'students']);
  const navigation = useNavigation();
  const { id: studentId, name, reading, active } = student;
  const details = [reading, formatGradeAndNumber(student), !active && t('students:inactive')].filter(Boolean);

  function composePraise(): void {
    const params = { compose: { kind: 'praise' as const, studentIds: [studentId] } };
    navigation.navigate('Tabs', { screen: 'Mail', params }, { pop: true });
  }

  const actionStyle = isWide ? undefined : styles.stackedAction;
  const actions = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="star"
        iconColor={colors.warning}
        label={t('addPoints')}
        onPress={onAddPoints}
        style={actionStyle}
      />
      <Button
        icon="heart"
        label={t('sendPraise')}
        disabled={student.guardians.length === 0}
        onPress={composePraise}
        style={actionStyle}
      />
    </View>
  );

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} size={60} tone={active ? 'primary' : 'neutral'} />
        <View style={styles.names}>
          <Text role="heading" variant={isWide ? 'title' : 'heading'}>
            {name}
          </Text>
          {details.length > 0 && <Text muted>{details.join('・')}</Text>}
        </View>
        {isWide && actions}
        <IconButton
          icon="pen"
          label={t('edit')}
          onPress={() => navigation.navigate('StudentEdit', { studentId })}
        />
      </View>
      {!isWide && actions}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stackedAction: { flexGrow: 1 },
});
