import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { withTextScale } from '../base/text-scale';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { LevelBadge } from '../level/level-mark';
import type { Reading } from '@/config/model';
import { LOWER_NEARBY_RULES } from '@/config/rules';
import { SPACE } from '@/config/theme';
import type { BeachAtDistance } from '@/utils/geo/nearest-beaches';
import { type DataStatus, olderText } from '@/utils/reading/data-status';
import { apartText } from '@/utils/reading/seen-text';
import { beachName, capitalise, joinTexts } from '@/utils/text/format';

export interface Offer extends BeachAtDistance {
  reading: Reading;
}

interface Props {
  offers: readonly Offer[];
  status: DataStatus;
  onOpen: (beachId: string) => void;
}

/** The beaches offered in place of this one on one day, and what the comparison leaves out. */
export function LowerNearby({ offers, status, onOpen }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { line } = usePalette();
  if (offers.length === 0) return <Text>{t('lower.none', { km: LOWER_NEARBY_RULES.withinKm })}</Text>;

  const checked = status.reports === 'checked' && status.marks === 'checked';
  return (
    <View>
      {offers.map(({ beach, km, reading }) => {
        const facts = [
          capitalise(apartText(km, words)),
          beach.surface && t(`surface.${beach.surface}`),
          olderText(reading, status, words),
        ];
        return (
          <Touchable
            key={beach.id}
            testID="offer"
            onPress={() => onOpen(beach.id)}
            style={[layout.row, styles.offer, { borderColor: line }]}
          >
            <View style={[layout.fill, layout.wrap]}>
              <View style={styles.names}>
                <Text bold>{beachName(beach, words)}</Text>
                <Text variant="small" muted>
                  {joinTexts(facts, ' · ')}
                </Text>
              </View>
              <LevelBadge level={reading.level} />
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        );
      })}
      <Text variant="small" muted style={styles.scope}>
        {joinTexts([checked && t('lower.leftOut'), t('lower.scope')])}
      </Text>
      {!checked && (
        <Text variant="small" bold>
          {t('lower.unchecked')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { borderBottomWidth: StyleSheet.hairlineWidth, paddingVertical: SPACE.s },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: withTextScale(120, 'body') },
  scope: { marginTop: SPACE.s },
});
