import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { USER_DOT } from './map-props';
import { UserDot } from './outline-layers';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { LevelMark } from '../level/level-mark';
import { SeenMark } from '../level/seen-mark';
import { LEVELS } from '@/config/model';
import { SPACE } from '@/config/theme';

function Entry({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="caption" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

export const Legend = memo(function Legend({ seen, user }: { seen: boolean; user: boolean }): ReactNode {
  const { t } = useWords();
  const { haloRadius } = USER_DOT;
  return (
    <View testID="legend" style={[layout.wrap, layout.gutter, styles.legend]}>
      {LEVELS.map((level) => (
        <Entry key={level} text={t(`level.${level}`)}>
          <LevelMark level={level} />
        </Entry>
      ))}
      {seen && (
        <Entry text={t('map.seen')}>
          <SeenMark size={14} />
        </Entry>
      )}
      {user && (
        <Entry text={t('map.you')}>
          <View aria-hidden>
            <Svg width={16} height={16} viewBox={`0 0 ${2 * haloRadius} ${2 * haloRadius}`}>
              <UserDot x={haloRadius} y={haloRadius} />
            </Svg>
          </View>
        </Entry>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { paddingVertical: SPACE.s },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: SPACE.xs },
});
