import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View, type ViewInstance } from 'react-native';

import { layout } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/config/theme';

interface Props<Value> {
  label: string;
  /** Segments share the width and stand out. Pills are quieter, and smaller than their touch targets. */
  look: keyof typeof LOOKS;
  options: readonly { value: Value; text: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A radio group in one line, which scrolls sideways where it does not fit and keeps its choice in sight. */
export function ChipRow<Value>({ label, look, options, chosen, onChoose }: Props<Value>): ReactNode {
  const { accent, onAccent, surface, line, ink } = usePalette();
  const scroller = useRef<ScrollViewInstance>(null);
  const row = useRef<ViewInstance>(null);
  const chosenChip = useRef<ViewInstance>(null);
  const inSight = useRef(options[0]!.value);

  function choose(value: Value): void {
    // A pressed chip stays put, or the second half of a double tap would land on its neighbour.
    inSight.current = value;
    onChoose(value);
  }

  useEffect(() => {
    if (chosen === inSight.current) return;
    inSight.current = chosen;
    chosenChip.current?.measureLayout(row.current!, (x) =>
      scroller.current?.scrollTo({ x: Math.max(0, x - TOUCH_TARGET), animated: false }),
    );
  }, [chosen]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={layout.grow}
    >
      <View ref={row} role="radiogroup" aria-label={label} style={[styles.row, LOOKS[look].row]}>
        {options.map(({ value, text }) => {
          const checked = value === chosen;
          const colors = {
            backgroundColor: checked ? accent : surface,
            borderColor: checked ? accent : line,
          };
          return (
            <Touchable
              key={String(value)}
              role="radio"
              aria-checked={checked}
              onPress={() => choose(value)}
              style={styles.target}
            >
              <View ref={checked ? chosenChip : undefined} style={[styles.chip, LOOKS[look].chip, colors]}>
                <Text variant="small" bold color={checked ? onAccent : ink}>
                  {text}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

export const PILLS_HEIGHT = SPACE.xs + TOUCH_TARGET;

const LOOKS = {
  segments: StyleSheet.create({
    row: { flexGrow: 1, paddingLeft: SPACE.l, gap: SPACE.xs },
    chip: { flexGrow: 1, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control },
  }),
  pills: StyleSheet.create({
    row: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, gap: 6 },
    chip: { minHeight: 34, paddingHorizontal: SPACE.m, borderRadius: RADIUS.round },
  }),
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row' },
  target: { flexGrow: 1, justifyContent: 'center' },
  chip: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
