import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Screen, Text } from '../../components/ui';
import { useRosterStore } from '../../store/rosterStore';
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
      <StudentChecklist
        students={students}
        selectedIds={seenIds}
        onChange={setSeenIds}
        header={<Text muted>{t('rollCall.hint')}</Text>}
      />
    </Screen>
  );
}
