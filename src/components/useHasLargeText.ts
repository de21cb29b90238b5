import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether rows must drop their decoration or stack their parts, so that words do not break. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
