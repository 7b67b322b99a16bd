import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/ui';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { useConnectionStore } from '../../../store/connectionStore';
import { spacing } from '../../../styles/theme';
import { useScheduleContext } from '../ScheduleContext';

export function LoadErrorBanner(): ReactElement | null {
  const { t } = useTranslation(['schedule', 'common']);
  const { error, status, refetch } = useScheduleContext();
  const isOffline = useConnectionStore((state) => state.isOffline);
  // The sync banner already explains why cached items may be out of date.
  if (!error || (isOffline && status === 'loaded')) return null;
  return (
    <Banner
      tone="danger"
      message={`${t(status === 'loaded' ? 'refreshFailed' : 'loadFailed')}\n${getErrorMessage(error)}`}
      action={{ label: t('common:retry'), onPress: () => void refetch() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
