import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SEEN_PATH } from './shapes';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { SeenNearby } from '@/config/model';
import { SPACE } from '@/config/theme';
import type { ReadDay } from '@/utils/reading/past-day';
import { seenShortText } from '@/utils/reading/seen-text';

/** The sign for jellyfish reported nearby. It has no level's colour, since it changes no level. */
export function SeenMark({ size = 16, color }: { size?: number; color?: string }): ReactNode {
  const { ink } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={SEEN_PATH}
          fill="none"
          stroke={color ?? ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface LabelProps {
  seen: SeenNearby;
  beachId: string;
  read?: ReadDay;
}

export function SeenLabel({ seen, beachId, read }: LabelProps): ReactNode {
  const words = useWords();
  return (
    <View style={styles.label}>
      <SeenMark />
      <Text variant="small" bold style={layout.shrink}>
        {seenShortText(seen, beachId, words, read)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs } });
