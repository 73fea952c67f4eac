import { useWindowDimensions } from 'react-native';
import { BAR_TEXT_SCALE } from '../theme';

/** How much the system's text size enlarges the words in a bar or a panel. */
export const useBarTextScale = (): number => Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
