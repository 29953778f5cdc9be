import { shareAsync } from 'expo-sharing';
import type { SharingService } from './sharing-service';

export const iosSharingService: SharingService = { shareFile: (uri) => shareAsync(uri) };
