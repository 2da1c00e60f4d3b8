import { Platform } from 'react-native';

/** FlashList's settings for results that change at every keystroke. */
export const LIST_BEHAVIOUR = {
  // The phones' default. The web's is twice that, and every keystroke redraws those rows.
  drawDistance: 250,
  // It lays out after each batch, and its own batches are of two rows.
  overrideProps: { initialDrawBatchSize: 12 },
  // It would otherwise hold a row in place as results change, and hide the best match above it.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  // On the web this blurs the field on any scroll, even one that new results cause.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
