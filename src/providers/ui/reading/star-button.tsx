import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';

/** Drawn here because the icon font has no filled star. */
const STAR = `M${Array.from({ length: 10 }, (_, corner) => {
  const [radius, angle] = [corner % 2 ? 5.2 : 10.5, (corner * Math.PI) / 5];
  return `${(12 + radius * Math.sin(angle)).toFixed(1)} ${(12.5 - radius * Math.cos(angle)).toFixed(1)}`;
}).join('L')}z`;

export function StarButton({ saved, onPress }: { saved: boolean; onPress: () => void }): ReactNode {
  const { t } = useWords();
  const { accent } = usePalette();
  return (
    <Touchable aria-label={t(saved ? 'beach.unsave' : 'beach.save')} onPress={onPress} style={styles.button}>
      <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={STAR}
          fill={saved ? accent : 'none'}
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
