import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { isAvailableAsync } from 'expo-mail-composer';
import type { MailService } from './mail-service';

export const iosMailService: MailService = {
  isAvailable: () => isAvailableAsync(),
  async openUrl(url) {
    await openURL(url);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
