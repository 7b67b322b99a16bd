import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ListRow, OptionSheet, TextField } from '../../../../components/ui';
import { spacing, type Tone } from '../../../../styles/theme';
import { MAX_GRADE_LENGTH } from '../../../../utils/grades';
import { OUTCOMES, type DecidedGroup, type Decision } from '../promotionPlan';

const OUTCOME_TONES: Record<(typeof OUTCOMES)[number], Tone> = {
  promote: 'primary',
  keep: 'neutral',
  graduate: 'success',
};

interface GradeRowProps {
  group: DecidedGroup;
  onChange: (decision: Decision) => void;
}

export function GradeRow({ group, onChange }: GradeRowProps): ReactElement {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'promotion' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { outcome, nextGrade } = group.decision;
  const grade = group.grade ?? t('noGrade');

  return (
    <View>
      <ListRow
        title={outcome === 'promote' && nextGrade ? `${grade} → ${nextGrade}` : grade}
        subtitle={t('studentCount', { count: group.studentIds.length })}
        trailing={
          <Chip
            label={outcome ? t(`outcomes.${outcome}`) : t('undecided')}
            accessibilityLabel={t('outcomeOf', { grade })}
            tone={outcome ? OUTCOME_TONES[outcome] : 'danger'}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {outcome === 'promote' && group.nextGrade === null && (
        <TextField
          label={t('nextGrade')}
          value={nextGrade}
          maxLength={MAX_GRADE_LENGTH}
          onChangeText={(text) => onChange({ outcome, nextGrade: text })}
          style={styles.field}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('outcomeOf', { grade })}
          options={OUTCOMES.map((value) => ({ value, label: t(`outcomes.${value}`) }))}
          value={outcome}
          onChange={(value) => onChange({ outcome: value, nextGrade })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: spacing.lg } });
