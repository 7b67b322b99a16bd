import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  /** Both are 0 until the first layout. */
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
