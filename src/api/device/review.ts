import * as StoreReview from 'expo-store-review';

export async function showReviewSheet(): Promise<void> {
  try {
    if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview();
  } catch {
    // The user asked for nothing, so there is nothing to tell them.
  }
}
