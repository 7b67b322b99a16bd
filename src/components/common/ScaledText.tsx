import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { signageColors, typography } from '../../styles/theme';
import { Text } from '../ui';

/** The ratio of the available space to the 1180 by 820 tablet for which display sizes are given. */
export const DisplayScaleContext = createContext(1);

const PANEL_WIDTH = 540;
const MAX_COMPACT_SCALE = 0.72;

/** Returns the scale at which one panel fits the width of a phone. */
export function useCompactDisplayScale(): number {
  return Math.min(MAX_COMPACT_SCALE, useLayout().width / PANEL_WIDTH);
}

export function useDisplayScale(): number {
  return useContext(DisplayScaleContext);
}

type ScaledTextProps = ComponentProps<typeof Text> & {
  /** The font size at scale 1. */
  size: number;
  lineHeightRatio?: number;
};

/** Light text for a dark display, sized by `DisplayScaleContext` and never smaller than a caption. */
export function ScaledText({ size, lineHeightRatio = 1.4, style, ...props }: ScaledTextProps): ReactElement {
  const fontSize = Math.max(typography.caption.fontSize, Math.round(size * useDisplayScale()));
  return (
    <Text
      color={signageColors.text}
      maxFontSizeMultiplier={1.2}
      {...props}
      style={[{ fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) }, style]}
    />
  );
}
