import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, shadows, spacing } from '../../styles/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

const FAB_SIZE = 56;

/** The bottom padding that lets a list scroll its last row clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.lg;

interface FabProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ icon = 'plus', ...props }: FabProps): ReactElement {
  return <IconButton {...props} icon={icon} iconSize={20} color={colors.onPrimary} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    backgroundColor: colors.primary,
    ...shadows.primary,
  },
});
