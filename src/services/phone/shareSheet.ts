import { Share } from 'react-native';

import type { ShareSheet } from '../types';

export const shareSheet: ShareSheet = {
  // Only iOS reports a dismissal; Android always resolves with sharedAction.
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },
};
