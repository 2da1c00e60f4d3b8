import { createContext, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { withTextScale } from './text-scale';

/** On a screen this wide, every word fits its line at the usual text size. */
const ROOMY_WIDTH = 360;

export const HyphenationContext = createContext(false);

/** Turns hyphens on for small screens and enlarged text. Elsewhere whole words read better. */
export function Hyphenation({ children }: { children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  const [neededWidth, setNeededWidth] = useState(ROOMY_WIDTH);
  return (
    <HyphenationContext value={width < neededWidth}>
      {/* A browser tells of its text size only through what it lays out. */}
      <View
        testID="text-size-probe"
        style={{ position: 'absolute', right: 0, width: withTextScale(ROOMY_WIDTH, 'body') }}
        onLayout={({ nativeEvent }) => setNeededWidth(Math.floor(nativeEvent.layout.width))}
      />
      {children}
    </HyphenationContext>
  );
}
