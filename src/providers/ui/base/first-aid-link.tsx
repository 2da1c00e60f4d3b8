import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';
import { usePalette } from './use-palette';
import { useWords } from './use-words';
import { RADIUS, SPACE } from '@/config/theme';

/** Has its word, since a cross alone reads as "add". Like a tab, it keeps its size when text is enlarged. */
export const FirstAidLink = memo(function FirstAidLink() {
  const { t } = useWords();
  const { accent, tint } = usePalette();
  return (
    <Touchable
      aria-label={t('firstAid.link')}
      onPress={() => router.navigate('/first-aid')}
      style={[styles.link, { backgroundColor: tint }]}
    >
      <View style={[styles.upright, { backgroundColor: accent }]}>
        <View style={[styles.crossbar, { backgroundColor: accent }]} />
      </View>
      <Text variant="tab" color={accent}>
        {t('firstAid.short')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: SPACE.xs,
    paddingHorizontal: 6,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  upright: { width: 6, height: 16, borderRadius: 1.5, alignItems: 'center', justifyContent: 'center' },
  crossbar: { width: 16, height: 6, borderRadius: 1.5 },
});
