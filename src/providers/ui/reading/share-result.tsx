import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../base/button';
import { Card } from '../base/card';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';

interface Props {
  copied: boolean;
  text: string;
  onClose: () => void;
}

/** Stands in for a share sheet: it shows what was copied, or what to copy. */
export function ShareResult({ copied, text, onClose }: Props): ReactNode {
  const { t } = useWords();
  return (
    <Card testID="shared" role="alert">
      <View style={layout.row}>
        <Text bold style={layout.fill}>
          {t(copied ? 'beach.copied' : 'beach.copyByHand')}
        </Text>
        <IconButton icon="x" label={t('app.close')} onPress={onClose} />
      </View>
      {!copied && (
        <Text variant="small" selectable>
          {text}
        </Text>
      )}
    </Card>
  );
}
