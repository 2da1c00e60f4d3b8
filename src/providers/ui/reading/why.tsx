import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ReasonList } from './reason-list';
import { ShoreFigure } from './shore-figure';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { Section } from '../base/screen';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { Beach, Reading } from '@/config/model';
import { explain } from '@/utils/reading/explanation';

interface Props {
  beach: Beach;
  reading: Reading;
  loading: boolean;
  /** False until the page draws what is below the fold. */
  whole: boolean;
  onExplain: () => void;
}

/** Today's reasons with their points, and the way to the rules behind them. */
export const Why = memo(function Why({ beach, reading, loading, whole, onExplain }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { accent } = usePalette();
  return (
    <View testID="why">
      <Section title={t('reading.why')}>
        <ReasonList lines={explain(reading, { day: 0, loading }, words)} />
        {whole && reading.score !== null && <ShoreFigure beach={beach} reasons={reading.reasons} />}
      </Section>
      <Touchable aria-label={t('method.title')} onPress={onExplain} style={layout.row}>
        <Text variant="small" bold color={accent} style={layout.shrink}>
          {t('method.title')}
        </Text>
        <Icon name="chevron-right" size={16} />
      </Touchable>
    </View>
  );
});
