import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const useIsTabScreen = (): boolean => use(BottomTabBarHeightContext) !== undefined;

/** The space that scrolling content leaves for the home indicator, which a tab bar already covers. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
};
