import { useWindowDimensions } from 'react-native';
import { useIsShortScreen } from './useIsShortScreen';

/** Half of a split screen is short, but not this wide. */
const LEAST_WIDTH = 540;

/** Height is scarce and width is to spare, so what is stacked elsewhere can stand side by side. */
export function useIsSideways(): boolean {
  const { width } = useWindowDimensions();
  return useIsShortScreen() && width >= LEAST_WIDTH;
}
