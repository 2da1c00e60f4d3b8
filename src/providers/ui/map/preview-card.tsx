import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../base/button';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { BeachRow } from '../beaches/beach-row';
import { DayHeader } from '../beaches/day-columns';
import type { Beach, Reading, SeenNearby } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';
import { caveatText, type DataStatus, datedText, olderText } from '@/utils/reading/data-status';
import { joinTexts } from '@/utils/text/format';

interface Props {
  beach: Beach;
  outlook: readonly Reading[];
  seen: SeenNearby | undefined;
  day: number;
  status: DataStatus;
  onOpen: (beachId: string) => void;
  onStep: (step: 1 | -1) => void;
  onClose: () => void;
}

export function PreviewCard({ status, onStep, onClose, ...row }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { surface, line } = usePalette();
  const reading = row.outlook[row.day]!;
  const dated = status.unreachable
    ? datedText(reading, status.now, words)
    : olderText(reading, status, words);
  // Repeated here, because on a small phone the card scrolls the map's notices out of view.
  const caveat = joinTexts([status.sample && t('data.sample'), dated, caveatText(status, words)], ' · ');
  return (
    <View testID="preview" style={[styles.card, { backgroundColor: surface, borderColor: line }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <DayHeader outlook={row.outlook} day={row.day} />
        <BeachRow {...row} detail="reason" />
        {caveat !== '' && (
          <Text variant="small" bold style={styles.caveat}>
            {caveat}
          </Text>
        )}
      </ScrollView>
      <View style={styles.actions}>
        <IconButton icon="chevron-left" label={t('map.previous')} onPress={() => onStep(-1)} />
        <IconButton icon="chevron-right" label={t('map.next')} onPress={() => onStep(1)} />
        <Button
          primary
          label={t('map.open')}
          onPress={() => row.onOpen(row.beach.id)}
          style={[layout.fill, styles.open]}
        />
        <IconButton icon="x" label={t('map.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.block,
    borderTopRightRadius: RADIUS.block,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  body: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs },
  caveat: { marginTop: SPACE.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.s,
  },
  open: { marginHorizontal: SPACE.xs, paddingHorizontal: SPACE.xs },
});
