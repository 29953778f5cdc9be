import { openURL } from 'expo-linking';
import type { LinkOpener } from './link-opener';

export const iosLinkOpener: LinkOpener = {
  async open(url) {
    await openURL(url);
  },
};
