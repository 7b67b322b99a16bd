import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type Tone } from '../../styles/theme';
import { Avatar } from './Avatar';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** The smaller form, for a card or a section. */
  compact?: boolean;
  style?: ViewProps['style'];
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  compact,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, compact && styles.compact, style]}>
      <Avatar icon={icon} tone={tone} size={compact ? 56 : 112} />
      <View style={styles.text}>
        <Text role="heading" variant={compact ? 'label' : 'heading'} centered>
          {title}
        </Text>
        {message ? (
          <Text muted centered>
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={[styles.actions, !compact && styles.wideActions]}>
          {action && <Button variant={compact ? 'secondary' : 'primary'} {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

type ErrorStateProps = Pick<EmptyStateProps, 'compact' | 'secondaryAction' | 'style'> & {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
};

export function ErrorState({ title, onRetry, ...props }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      icon="exclamation-triangle"
      tone="warning"
      title={title ?? t('loadFailed')}
      action={{ label: t('retry'), icon: 'redo', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  compact: { gap: spacing.md, padding: spacing.lg },
  text: { gap: spacing.sm, maxWidth: 520 },
  actions: { gap: spacing.md },
  wideActions: { width: '100%', maxWidth: 328 },
});
