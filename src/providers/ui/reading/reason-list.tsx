import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReasonIcon } from './reason-icon';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { withTextScale } from '../base/text-scale';
import { useWords } from '../base/use-words';
import { SPACE } from '@/config/theme';
import { type ExplanationLine, spokenLine } from '@/utils/reading/explanation';

export function ReasonList({ lines }: { lines: readonly ExplanationLine[] }): ReactNode {
  const words = useWords();
  return (
    <View style={layout.stack}>
      {lines.map((line) => (
        <View
          key={line.reason?.kind ?? 'remark'}
          accessible
          role="group"
          aria-label={spokenLine(line, words)}
          style={layout.topRow}
        >
          <ReasonIcon kind={line.reason?.kind} />
          <View style={[layout.fill, styles.parts]}>
            <Text style={styles.sentence}>{line.text}</Text>
            {line.points && <Text bold>{line.points}</Text>}
          </View>
        </View>
      ))}
    </View>
  );
}

// With large text, the points move under their sentence.
const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  sentence: { flexGrow: 1, flexShrink: 1, flexBasis: withTextScale(120, 'body') },
});
