import { Share } from 'react-native';

import type { Sharing } from './share-types';
import { WEB_URL } from '@/config/environment';

export const sharing: Sharing = {
  linkTo: (path) => `${WEB_URL?.replace(/\/$/, '')}${path}`,
  // The link goes in the message, because Android has no separate field for one.
  share: (message) =>
    Share.share({ message }).then(
      () => 'handedOver',
      () => 'failed',
    ),
};
