import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../base/button';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { typeStyle } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/config/theme';

interface Props {
  /** Where it is not beaches that are searched. */
  label?: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, query, onChange, onFocus }: Props): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search.label')}
        placeholder={label ?? t('search.label')}
        placeholderTextColor={palette.muted}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[
          typeStyle('body'),
          styles.input,
          query !== '' && styles.clearable,
          { color: palette.ink, backgroundColor: palette.surface, borderColor: palette.muted },
        ]}
      />
      <View style={styles.glass}>
        <Icon name="search" color={palette.muted} />
      </View>
      {query !== '' && (
        <View style={[layout.row, styles.clear]}>
          <IconButton icon="x" label={t('search.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginHorizontal: SPACE.l, marginBottom: SPACE.s },
  input: { minHeight: 48, paddingLeft: TOUCH_TARGET, borderRadius: RADIUS.control, borderWidth: 1 },
  clearable: { paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: SPACE.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
