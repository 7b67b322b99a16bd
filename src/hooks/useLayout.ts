import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../styles/theme';

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  /** The horizontal padding of a page. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  // A phone in landscape is as wide as a tablet.
  const isTablet = width >= sizes.tabletMinWidth && height >= sizes.tabletMinHeight;
  return { width, height, isTablet, isLandscape: width > height, gutter: isTablet ? spacing.xl : spacing.lg };
}
