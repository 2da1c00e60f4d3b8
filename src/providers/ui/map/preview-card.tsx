import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../base/button';
import { Card } from '../base/card';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { BeachRow } from '../beaches/beach-row';
import type { Beach, Reading } from '@/config/model';
import { caveatText, type DataStatus } from '@/utils/reading/data-status';

interface Props {
  beach: Beach;
  outlook: readonly Reading[];
  status: DataStatus;
  onOpen: (beachId: string) => void;
  onStep: (step: 1 | -1) => void;
}

export function PreviewCard({ status, onStep, ...row }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  // Repeated here, because on a small phone the card scrolls the map's notices out of view.
  const caveat = [status.sample && t('data.sample'), caveatText(status, words)].filter(Boolean).join(' · ');
  return (
    <Card testID="preview">
      <BeachRow {...row} withReason />
      {caveat !== '' && (
        <Text variant="small" bold>
          {caveat}
        </Text>
      )}
      <View style={layout.row}>
        <IconButton icon="chevron-left" label={t('map.previous')} onPress={() => onStep(-1)} />
        <Button primary label={t('map.open')} onPress={() => row.onOpen(row.beach.id)} style={layout.fill} />
        <IconButton icon="chevron-right" label={t('map.next')} onPress={() => onStep(1)} />
      </View>
    </Card>
  );
}
