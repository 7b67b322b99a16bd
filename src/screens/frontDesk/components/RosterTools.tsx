import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, IconButton, ListRow, Sheet, type IconName } from '../../../components/ui';
import { MonthlyReportSheet } from './MonthlyReportSheet';

/** The header button for the tasks that concern many students at once. */
export function RosterTools(): ReactElement {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);

  function openScreen(name: 'ExpectedDays' | 'Promotion'): void {
    setOpenSheet(null);
    navigation.navigate(name);
  }

  function renderTool(
    name: 'expectedDays' | 'report' | 'promotion',
    icon: IconName,
    onPress: () => void,
  ): ReactElement {
    return (
      <ListRow
        chevron
        leading={<Avatar icon={icon} />}
        title={t(`${name}.title`)}
        subtitle={t(`${name}.description`)}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <IconButton icon="tasks" label={t('tools')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={t('tools')} onClose={() => setOpenSheet(null)}>
          <View>
            {renderTool('expectedDays', 'calendar-check', () => openScreen('ExpectedDays'))}
            {renderTool('report', 'table', () => setOpenSheet('report'))}
            {renderTool('promotion', 'level-up-alt', () => openScreen('Promotion'))}
          </View>
        </Sheet>
      )}
      {openSheet === 'report' && <MonthlyReportSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
