import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { layout } from './layout';
import { SheetPanel } from './sheet-panel';
import { Heading } from './text';
import { Touchable } from './touchable';
import { useWords } from './use-words';
import { SCRIM, SPACE } from '@/config/theme';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The Modal keeps focus inside, gives it back afterwards, and closes on Escape and Android's Back. */
export function Sheet({ open, title, onClose, children }: Props): ReactNode {
  const { t } = useWords();
  if (!open) return null;
  const backdrop = (
    <Touchable
      testID="sheet-backdrop"
      aria-hidden
      role="none"
      // With any number here, a browser would start the sheet's focus on it.
      tabIndex={null as never}
      style={StyleSheet.absoluteFill}
      onPress={onClose}
    />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Left out, an iPhone would be turned upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <SheetPanel backdrop={backdrop} onClose={onClose}>
          <View style={layout.row}>
            <Heading variant="barTitle" style={layout.fill}>
              {title}
            </Heading>
            <View style={styles.close}>
              <IconButton icon="x" label={t('app.close')} onPress={onClose} />
            </View>
          </View>
          {children}
        </SheetPanel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM },
  close: { alignSelf: 'flex-start', marginRight: -SPACE.s },
});
