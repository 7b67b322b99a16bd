import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';
import { AccountSection } from './components/AccountSection';
import { DeviceSection } from './components/DeviceSection';
import { SchoolSections } from './components/SchoolSections';

/** Every control saves when it changes. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { isTablet } = useLayout();
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];
  return (
    <Screen title={t('title')} scroll maxWidth={1040}>
      <View style={[styles.column, isTablet && styles.row]}>
        <View style={columnStyle}>
          <SchoolSections />
        </View>
        <View style={columnStyle}>
          <DeviceSection />
          <AccountSection />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xl },
  tabletColumn: { flex: 1 },
  row: { flexDirection: 'row' },
});
