import type { Sharing } from './share-types';

export const sharing: Sharing = {
  linkTo: (path) => location.origin + path,
  async share(text) {
    try {
      // Many desktop browsers have no share sheet, and over plain HTTP none has that or a clipboard.
      if (!navigator.share) {
        await navigator.clipboard.writeText(text);
        return 'copied';
      }
      await navigator.share({ text });
      return 'handedOver';
    } catch (error) {
      return (error as Error).name === 'AbortError' ? 'handedOver' : 'failed';
    }
  },
};
