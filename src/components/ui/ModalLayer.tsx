import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, spacing } from '../../styles/theme';

const ENTRANCE_DURATION_MS = 180;

interface ModalLayerProps {
  label: string;
  placement: 'center' | 'bottom';
  onClose: () => void;
  panelStyle: ViewStyle;
  children: ReactNode;
  /** Rendered above the panel, inside the same native modal. */
  overlay?: ReactNode;
}

/**
 * A panel over a backdrop, clear of the keyboard and the safe area. The native transition is disabled because
 * iOS cannot present a modal while another is still being dismissed.
 */
export function ModalLayer({
  label,
  placement,
  onClose,
  panelStyle,
  children,
  overlay,
}: ModalLayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[styles.layer, isCentered && styles.centeredLayer, { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, panelStyle, { transform: [{ translateY }] }]}
          >
            {children}
          </Animated.View>
          {overlay}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredLayer: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
});
