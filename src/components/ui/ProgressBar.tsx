import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, tones, type Tone } from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%' },
});
