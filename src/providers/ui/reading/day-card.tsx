import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { ReasonList } from './reason-list';
import { useCardStyle } from '../base/card';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { useWords } from '../base/use-words';
import { LevelBadge } from '../level/level-mark';
import type { Reading } from '@/config/model';
import { type DataStatus, datedText, gapText } from '@/utils/reading/data-status';
import { explain, spokenLine } from '@/utils/reading/explanation';
import { scoreText, topReasonText } from '@/utils/reading/sentences';
import { capitalise, formatDay, formatSpokenDay } from '@/utils/text/format';

export function DayCard({ reading, status }: { reading: Reading; status: DataStatus }): ReactNode {
  const words = useWords();
  const [expanded, setExpanded] = useState(false);
  const { date, level, score, datedAt } = reading;

  const top = topReasonText(reading, 'later', words);
  const lines = expanded ? explain(reading, 'later', words) : [];
  const footnote =
    expanded &&
    (score !== null && datedAt
      ? `${scoreText(score, words)} · ${datedText(datedAt, status.now, words)}`
      : gapText(datedAt, status, words));
  const details = expanded ? [...lines.map((line) => spokenLine(line, words)), footnote].join(' ') : top;
  const spoken = `${formatSpokenDay(date, words)}: ${words.t(`level.${level}`)}. ${details}`;

  return (
    <Touchable
      testID="day"
      // On the web a button is named by its visible text, which is what voice control listens for.
      aria-label={Platform.OS === 'web' ? undefined : spoken}
      aria-expanded={expanded}
      onPress={() => setExpanded(!expanded)}
      style={useCardStyle()}
    >
      <View style={layout.row}>
        <View style={[layout.fill, layout.wrap, layout.apart]}>
          <Text bold>{capitalise(formatDay(date, words))}</Text>
          <LevelBadge level={level} />
        </View>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
      </View>
      {expanded && <ReasonList lines={lines} />}
      <Text variant="small" muted>
        {footnote || top}
      </Text>
    </Touchable>
  );
}
