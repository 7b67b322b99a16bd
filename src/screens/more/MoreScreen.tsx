import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo, Card, Icon, Screen, Text } from '../../components/ui';
import type { TabScreenProps } from '../../navigation/types';
import { useAuthStore } from '../../store/authStore';
import { useSchoolStore } from '../../store/schoolStore';
import { colors, spacing } from '../../styles/theme';
import { Menu, type MenuEntry } from './components/Menu';
import { useOpenManual } from './useOpenManual';

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const schoolName = useSchoolStore((state) => state.school?.name);
  const email = useAuthStore((state) => state.account?.email);
  const openManual = useOpenManual();

  const getTexts = (
    name: 'data' | 'weatherNews' | 'settings' | 'inquiry' | 'manual',
  ): Pick<MenuEntry, 'title' | 'description'> => t(name, { returnObjects: true });
  const entries: MenuEntry[] = [
    { ...getTexts('data'), icon: 'database', tone: 'success', onPress: () => navigation.navigate('Data') },
    {
      ...getTexts('weatherNews'),
      icon: 'cloud-sun',
      tone: 'warning',
      onPress: () => navigation.navigate('WeatherNews'),
    },
    {
      ...getTexts('inquiry'),
      icon: 'comment-dots',
      tone: 'primary',
      onPress: () => navigation.navigate('Inquiry'),
    },
    { ...getTexts('manual'), icon: 'book-open', tone: 'danger', onPress: () => void openManual() },
    { ...getTexts('settings'), icon: 'cog', tone: 'neutral', onPress: () => navigation.navigate('Settings') },
  ];

  return (
    <Screen title={t('common:tabs.More')} scroll maxWidth={1040}>
      <Card onPress={() => navigation.navigate('SchoolProfile')} style={styles.school}>
        <AppLogo size={56} />
        <View style={styles.schoolText}>
          <Text variant="subheading" numberOfLines={2}>
            {schoolName}
          </Text>
          <Text muted numberOfLines={1}>
            {email}
          </Text>
        </View>
        <Icon name="chevron-right" size={13} color={colors.textMuted} />
      </Card>
      <Menu entries={entries} />
      <Text variant="caption" muted centered>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  school: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  schoolText: { flex: 1 },
});
