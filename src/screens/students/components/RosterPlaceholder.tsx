import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState, SkeletonList } from '../../../components/ui';
import { getErrorCodeMessage } from '../../../services/api/errorMessages';
import { refreshRoster } from '../../../services/sync/rosterSync';
import { spacing } from '../../../styles/theme';

/** The state of a screen that needs the roster before it has loaded. */
export function RosterPlaceholder({ status }: { status: 'loading' | 'error' }): ReactElement {
  if (status === 'loading') return <SkeletonList rowCount={8} style={styles.skeleton} />;
  return <ErrorState message={getErrorCodeMessage('network_error')} onRetry={() => void refreshRoster()} />;
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
