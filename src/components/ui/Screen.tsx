import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { colors, sizes, spacing } from '../../styles/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The element that every Screen shows under its header. The staff navigator provides the sync banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScrollContentProps {
  /** Centres the content in a column of this width. */
  maxWidth?: number;
  onRefresh?: () => void;
  refreshing?: boolean;
  children: ReactNode;
}

interface ScreenProps extends ScreenHeaderProps, ScrollContentProps {
  /** Wraps the children in ScrollContent. Leave it off for a List or a SplitView. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  scroll = false,
  footer,
  maxWidth,
  onRefresh,
  refreshing,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const banner = useContext(ScreenBannerContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader {...headerProps} />
      {banner}
      {scroll ? (
        <ScrollContent maxWidth={maxWidth} onRefresh={onRefresh} refreshing={refreshing}>
          {children}
        </ScrollContent>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer maxWidth={maxWidth}>{footer}</Footer> : null}
      {!isAboveTabBar && <View style={[{ height: insets.bottom }, Boolean(footer) && styles.footerInset]} />}
    </KeyboardAvoidingView>
  );
}

/** A scrolling Screen whose column is at most 640 points wide. */
export function FormScreen(props: Omit<ScreenProps, 'scroll'>): ReactElement {
  return <Screen scroll maxWidth={sizes.formMaxWidth} {...props} />;
}

/** A padded scrolling column with 16 points between its children. */
export function ScrollContent({
  maxWidth,
  onRefresh,
  refreshing = false,
  children,
}: ScrollContentProps): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
      style={styles.fill}
      contentContainerStyle={[styles.scrollContent, { padding: gutter }]}
    >
      <View style={[styles.column, styles.scrollColumn, { maxWidth }]}>{children}</View>
    </ScrollView>
  );
}

/** The white action bar under a form. */
export function Footer({
  maxWidth,
  children,
}: Pick<ScrollContentProps, 'maxWidth' | 'children'>): ReactElement {
  const { gutter } = useLayout();
  return (
    <View style={[styles.footer, { paddingHorizontal: gutter }]}>
      <View style={[styles.column, styles.footerColumn, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollColumn: { flexGrow: 1, gap: spacing.lg },
  footer: {
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerColumn: { gap: spacing.sm },
  footerInset: { backgroundColor: colors.surface },
});
