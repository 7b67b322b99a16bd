import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to a view. `width` is 0 until that view has been measured. */
export function useElementWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(Math.floor(event.nativeEvent.layout.width)) };
}
