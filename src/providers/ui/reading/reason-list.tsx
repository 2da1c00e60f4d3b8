import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReasonIcon } from './reason-icon';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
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
          <Text style={layout.fill}>{line.text}</Text>
          {line.points && <Text bold>{line.points}</Text>}
        </View>
      ))}
    </View>
  );
}
