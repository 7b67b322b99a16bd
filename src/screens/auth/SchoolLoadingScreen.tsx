import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppLogo, ErrorState } from '../../components/ui';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { useConnectionStore } from '../../store/connectionStore';
import { refreshSchool, useSchoolStore } from '../../store/schoolStore';
import { colors, spacing } from '../../styles/theme';
import { confirmSignOut } from '../settings/confirmSignOut';

/** Shown after a sign-in, until the school is known. Later starts use the cached school. */
export function SchoolLoadingScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings', 'common']);
  const hasFailed = useSchoolStore((state) => state.status === 'error');
  const isOffline = useConnectionStore((state) => state.isOffline);
  const retry = useMutation({ mutationFn: () => refreshSchool() });

  if (hasFailed && !retry.isPending) {
    return (
      <ErrorState
        title={t('schoolLoadFailed')}
        message={getErrorCodeMessage(isOffline ? 'network_error' : 'unknown_error')}
        onRetry={retry.mutate}
        secondaryAction={{ label: t('settings:signOut.action'), onPress: confirmSignOut }}
        style={styles.page}
      />
    );
  }
  return (
    <View style={[styles.page, styles.centered]}>
      <AppLogo size={88} />
      <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  centered: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
