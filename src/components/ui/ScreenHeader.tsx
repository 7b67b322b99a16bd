import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { colors, spacing } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Muted text after the title, such as a count. */
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the back action. A screen that was pushed on a stack has a back button without this. */
  onBack?: () => void;
}

function useStackBackAction(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const stackBackAction = useStackBackAction();
  const goBack = onBack ?? stackBackAction;
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingHorizontal: gutter }]}>
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        {goBack && (
          <IconButton
            icon="chevron-left"
            iconSize={18}
            label={t('back')}
            variant="plain"
            color={colors.primary}
            onPress={goBack}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={goBack ? 'subheading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text muted numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 60 },
  tabletRow: { minHeight: 76, gap: spacing.md },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexShrink: 1 },
});
