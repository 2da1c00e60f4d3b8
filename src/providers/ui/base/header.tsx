import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { FirstAidLink } from './first-aid-link';
import { Heading } from './text';
import { withTextScale } from './text-scale';
import { useWords } from './use-words';
import { SPACE, TOUCH_TARGET, TYPE, type Variant } from '@/config/theme';

export interface HeaderProps {
  title: string;
  /** The title's size, where the usual one would compete with the body. */
  variant?: Variant;
  /** Given on screens above the tabs. */
  onBack?: () => void;
  /** Buttons between the title and first aid. */
  actions?: ReactNode;
  /** False only where the screen itself gives first aid. */
  firstAid?: boolean;
}

/** How far the back button moves the title in from the gutter. */
export const BACK_INDENT = TOUCH_TARGET - SPACE.m;

/** A generous mean for the bold face, as a share of its size. */
const LETTER_WIDTH = 0.56;

/** The room in which a title takes about two lines and no word of it is broken. */
function roomFor(title: string, variant: Variant): number {
  const letters = Math.max(title.length / 2, ...title.split(' ').map((word) => word.length));
  return withTextScale(Math.ceil(letters * LETTER_WIDTH * TYPE[variant].size), variant);
}

/** Where the title has no room beside the buttons, it moves under them. */
export function Header({
  title,
  onBack,
  actions,
  firstAid = true,
  variant = onBack ? 'barTitle' : 'title',
}: HeaderProps): ReactNode {
  const { t } = useWords();
  return (
    <View>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="arrow-left" label={t('app.back')} onPress={onBack} />
        </View>
      )}
      <View style={[styles.bar, onBack && styles.barAfterBack]}>
        <Heading level={1} variant={variant} style={[styles.title, { flexBasis: roomFor(title, variant) }]}>
          {title}
        </Heading>
        <View style={styles.actions}>
          {actions}
          {firstAid && <FirstAidLink />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', zIndex: 1, top: SPACE.s, left: SPACE.xs },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  barAfterBack: { marginLeft: BACK_INDENT },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
