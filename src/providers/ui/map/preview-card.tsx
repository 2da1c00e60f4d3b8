import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../base/button';
import { Card } from '../base/card';
import { layout } from '../base/layout';
import { useWords } from '../base/use-words';
import { BeachRow } from '../beaches/beach-row';
import type { Beach, Reading } from '@/config/model';

interface Props {
  beach: Beach;
  outlook: readonly Reading[];
  onOpen: (beachId: string) => void;
  onStep: (step: 1 | -1) => void;
}

export function PreviewCard({ onStep, ...row }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Card testID="preview">
      <BeachRow {...row} withReason />
      <View style={layout.row}>
        <IconButton icon="chevron-left" label={t('map.previous')} onPress={() => onStep(-1)} />
        <Button primary label={t('map.open')} onPress={() => row.onOpen(row.beach.id)} style={layout.fill} />
        <IconButton icon="chevron-right" label={t('map.next')} onPress={() => onStep(1)} />
      </View>
    </Card>
  );
}
