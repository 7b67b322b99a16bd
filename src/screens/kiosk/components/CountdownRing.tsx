import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { colors } from '../../../styles/theme';
import { SECOND_MS } from '../../../utils/dates';

const SIZE = 104;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FRAME_INTERVAL_MS = 33;

interface CountdownRingProps {
  durationMs: number;
  color: string;
  children: ReactNode;
}

/** A ring that empties over `durationMs`; with reduced motion, in one step a second. */
export function CountdownRing({ durationMs, color, children }: CountdownRingProps): ReactElement {
  const intervalMs = useReducedMotion() ? SECOND_MS : FRAME_INTERVAL_MS;
  const [startedAt] = useState(() => Date.now());
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAt), intervalMs);
    return () => clearInterval(timer);
  }, [startedAt, intervalMs]);

  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={color}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * Math.min(elapsedMs / durationMs, 1)}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
