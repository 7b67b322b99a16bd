import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';

import { signageColors, typography } from '../../styles/theme';
import { Text } from '../ui';

/** The ratio of the available space to the 1180 by 820 tablet for which display sizes are given. */
export const DisplayScaleContext = createContext(1);

/** The scale at which display content fits a column as wide as a phone. */
export const PHONE_DISPLAY_SCALE = 0.72;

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
