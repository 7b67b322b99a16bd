import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, spacing } from '../../styles/theme';

const ENTRANCE_DURATION_MS = 180;

export interface PanelLayerProps {
  placement: 'center' | 'bottom';
  onClose: () => void;
  panelStyle: ViewStyle;
  children: ReactNode;
  /** Rendered above the panel. */
  overlay?: ReactNode;
  /** Hides the panel from screen readers while `overlay` covers it. */
  isCovered?: boolean;
}

/** A panel over a backdrop that fills the parent. The panel stays clear of the keyboard and the safe area. */
export function PanelLayer({
  placement,
  onClose,
  panelStyle,
  children,
  overlay,
  isCovered = false,
}: PanelLayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  const isCentered = placement === 'center';
  const slideDistance = isCentered || isMotionReduced ? 0 : 64;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [slideDistance, 0] });
  const margin = isCentered ? spacing.lg : 0;
  const padding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: isCentered ? Math.max(insets.bottom, spacing.xl) : 0,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.layer, isCentered && styles.centeredLayer, padding]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          aria-hidden={isCovered}
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, { transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredLayer: { justifyContent: 'center' },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
});
