import { Dimensions } from 'react-native';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
};

/** Call it before rendering. The size applies until the end of the test file. */
export function setWindowSize(name: keyof typeof WINDOW_SIZES): void {
  const metrics = { ...WINDOW_SIZES[name], scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
