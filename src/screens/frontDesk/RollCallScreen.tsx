import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Screen, Text } from '../../components/ui';
import { useRosterStore } from '../../store/rosterStore';
import { sizes, spacing } from '../../styles/theme';
import { StudentChecklist } from './components/StudentChecklist';

export function RollCallScreen(): ReactElement {
  const { t } = useTranslation('frontDesk');
  const students = useRosterStore((state) => state.students).filter(({ presence }) => presence === 'in');
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const seenCount = students.filter(({ id }) => seenIds.includes(id)).length;
  const progressText = t('rollCall.progress', { count: seenCount, total: students.length });

  return (
    <Screen
      title={t('rollCall.title')}
      maxWidth={sizes.formMaxWidth}
      footer={
        <>
          <Text variant="subheading">{progressText}</Text>
          <ProgressBar
            tone="success"
            progress={seenCount / students.length}
            accessibilityLabel={progressText}
          />
        </>
      }
    >
      <View style={styles.column}>
        <StudentChecklist
          students={students}
          selectedIds={seenIds}
          onChange={setSeenIds}
          header={<Text muted>{t('rollCall.hint')}</Text>}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.formMaxWidth + 2 * spacing.xl, alignSelf: 'center' },
});
