import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParamList } from '../../navigation/types';
import { dismissAlert, type Alert, type AlertDestination } from '../../store/alertStore';
import { Banner } from '../ui';

const TAB_ROUTES: Record<AlertDestination, NavigatorScreenParams<TabParamList>> = {
  today: { screen: 'Students', params: { segment: 'today' } },
  outbox: { screen: 'Mail', params: { segment: 'outbox' } },
};

export function AlertBanner({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { text, destination } = alert;

  function openDestination(route: NavigatorScreenParams<TabParamList>): void {
    dismissAlert(alert);
    navigation.navigate('Tabs', route, { pop: true });
  }

  return (
    <Banner
      fullWidth
      icon="bell"
      message={text}
      action={
        destination && { label: t('openAlert'), onPress: () => openDestination(TAB_ROUTES[destination]) }
      }
      onDismiss={() => dismissAlert(alert)}
    />
  );
}
