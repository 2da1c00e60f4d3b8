import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { SeenMark } from '../level/seen-mark';
import { ReportIcon } from '../reports/report-icon';
import type { ReasonParams } from '@/config/model';
import { reportSentence, reportsTold } from '@/utils/reading/sentences';

/** The reports that set today's level. */
export function ReportedHere({ report }: { report: ReasonParams['REPORT'] }): ReactNode {
  const words = useWords();
  return reportsTold(report).map((told) => (
    <View key={told.type} style={layout.topRow}>
      <ReportIcon type={told.type} />
      <Text bold style={layout.fill}>
        {reportSentence(told, words)}
      </Text>
    </View>
  ));
}

/** The past week's marks, which are worded as what they are: reports that nobody has checked. */
export function ReportedNearby({ text }: { text: string }): ReactNode {
  const words = useWords();
  return (
    <View testID="seen-nearby" accessible style={layout.topRow}>
      <View style={styles.mark}>
        <SeenMark size={22} />
      </View>
      <View style={layout.fill}>
        <Text variant="small" bold>
          {text}
        </Text>
        <Text variant="small" muted>
          {words.t('seen.unverified')}
        </Text>
      </View>
    </View>
  );
}

// As wide as a report's icon, so that the two texts line up.
const styles = StyleSheet.create({ mark: { width: 28, alignItems: 'center' } });
