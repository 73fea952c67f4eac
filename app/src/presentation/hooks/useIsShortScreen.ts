import { useWindowDimensions } from 'react-native';

const LEAST_UPRIGHT_HEIGHT = 500;

/** A phone on its side. */
export const useIsShortScreen = (): boolean => useWindowDimensions().height < LEAST_UPRIGHT_HEIGHT;
