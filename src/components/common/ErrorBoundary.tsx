import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { i18n } from '../../i18n';
import { colors } from '../../styles/theme';
import { ErrorState } from '../ui';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces a tree that threw with a message, and mounts it again on retry. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        onRetry={() => this.setState({ hasError: false })}
        style={styles.page}
      />
    );
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background },
});
