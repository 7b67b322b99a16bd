import { renderHook } from '@testing-library/react-native';

import { setWindowSize } from '../../dev/testing/windowSize';
import { useLayout } from './useLayout';

test.each([
  ['phone', false],
  ['landscapePhone', false],
  ['tablet', true],
  ['portraitTablet', true],
] as const)('a %s window gives isTablet %s', async (size, expected) => {
  setWindowSize(size);
  expect((await renderHook(useLayout)).result.current.isTablet).toBe(expected);
});
