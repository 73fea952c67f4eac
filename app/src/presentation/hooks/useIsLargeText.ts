import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** The system's text is so large that words need the room of whatever stands beside them. */
export const useIsLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
