import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../../components/common/ActionBar';
import { Avatar, Card, ListRow, Sheet } from '../../../../components/ui';
import { useActiveStudents } from '../../../../hooks/useActiveStudents';
import { StudentChecklist } from '../../components/StudentChecklist';

interface WithdrawalsCardProps {
  studentIds: string[];
  onChange: (studentIds: string[]) => void;
}

export function WithdrawalsCard({ studentIds, onChange }: WithdrawalsCardProps): ReactElement {
  const { t } = useTranslation('frontDesk');
  const students = useActiveStudents();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = students.filter(({ id }) => studentIds.includes(id)).map(({ name }) => name);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Card divided>
        <ListRow
          chevron
          leading={<Avatar icon="user-minus" tone="neutral" />}
          title={t('promotion.withdrawals')}
          subtitle={names.join(t('listSeparator', { ns: 'mail' })) || t('promotion.noWithdrawals')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <Sheet
        visible={isSheetOpen}
        title={t('promotion.withdrawals')}
        scroll={false}
        onClose={closeSheet}
        footer={
          <ActionBar
            summary={t('selectedCount', { count: studentIds.length })}
            label={t('done', { ns: 'common' })}
            onPress={closeSheet}
          />
        }
      >
        <StudentChecklist students={students} selectedIds={studentIds} onChange={onChange} />
      </Sheet>
    </>
  );
}
