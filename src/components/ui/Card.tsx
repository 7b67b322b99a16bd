import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows, spacing } from '../../styles/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The colour of the left edge. */
  accentColor?: string;
  /** Draws a divider between the children, which then provide their own vertical padding. */
  divided?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}

export function Card({
  children,
  accentColor,
  divided,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    divided && styles.divided,
    accentColor !== undefined && { borderLeftWidth: 4, borderLeftColor: accentColor },
    style,
  ];
  const content = divided ? insertDividers(children) : children;
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {content}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface, ...shadows.card },
  divided: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
