import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../base/layout';
import { Text } from '../base/text';
import { TextLink } from '../base/text-link';
import { useWords } from '../base/use-words';
import { CREDITS } from '@/config/credits';

export function CreditList(): ReactNode {
  const { t } = useWords();
  return CREDITS.map(({ id, links }) => (
    <View key={id}>
      <Text variant="small">{t(`credits.${id}`)}</Text>
      <View style={layout.wrap}>
        {links.map((link) => (
          <TextLink key={link.url} {...link} />
        ))}
      </View>
    </View>
  ));
}
