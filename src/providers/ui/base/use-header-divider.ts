import { createContext, useCallback, useContext, useEffect } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

export const ScrolledContext = createContext<(scrolled: boolean) => void>(() => {});

/** An `onScroll` for whatever scrolls in a screen, whose header then gets a divider. */
export function useHeaderDivider(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const setScrolled = useContext(ScrolledContext);
  useEffect(() => () => setScrolled(false), [setScrolled]);
  return useCallback(({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0), [setScrolled]);
}
