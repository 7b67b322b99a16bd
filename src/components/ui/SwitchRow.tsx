import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, radius, shadows } from '../../styles/theme';
import { SettingRow } from './SettingRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the label is part of the touch target. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));
  useEffect(() => {
    const duration = isMotionReduced ? 0 : 150;
    Animated.timing(translateX, { toValue: thumbOffset, duration, useNativeDriver: true }).start();
  }, [isMotionReduced, thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <SettingRow label={label} hint={hint}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
