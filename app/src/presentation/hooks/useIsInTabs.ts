import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

export const useIsInTabs = (): boolean => useContext(BottomTabBarHeightContext) !== undefined;
