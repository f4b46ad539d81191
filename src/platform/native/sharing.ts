import { Share } from 'react-native';
import type { SharingAdapter } from '../adapters';

export const sharing: SharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
