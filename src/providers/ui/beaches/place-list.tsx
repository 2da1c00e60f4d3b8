import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BEHAVIOUR } from './list-behaviour';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { Message } from '../base/message';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { Place } from '@/config/places';
import { SPACE } from '@/config/theme';

interface Props {
  places: readonly Place[];
  chosen: string | null;
  onChoose: (name: string) => void;
}

export function PlaceList({ places, chosen, onChoose }: Props): ReactNode {
  const { t } = useWords();
  const { line } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Place>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [places]);
  return (
    <FlashList
      {...LIST_BEHAVIOUR}
      ref={list}
      data={places}
      renderItem={({ item: { name } }) => (
        <Touchable
          testID="place"
          aria-label={name}
          onPress={() => onChoose(name)}
          style={[layout.row, styles.row, { borderColor: line }]}
        >
          <Text bold={name === chosen} style={layout.fill}>
            {name}
          </Text>
          {name === chosen && <Icon name="check" />}
        </Touchable>
      )}
      ListEmptyComponent={<Message icon="search" title={t('nearby.none')} text={t('nearby.noneHint')} />}
      contentContainerStyle={[layout.gutter, { paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.m, borderBottomWidth: 1 } });
