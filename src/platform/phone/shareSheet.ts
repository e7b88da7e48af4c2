import { Share } from 'react-native';

import type { ShareSheet } from '../ShareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareLink({ title, link }) {
      // Android ignores `url`, so the link is part of the message on both platforms.
      await Share.share({ title, message: `${title}\n${link}` }, { subject: title });
    },
  };
}
