import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share as ShareSheet } from 'react-native';
import type { Share } from './ports';

export const share: Share = {
  async text(message) {
    await ShareSheet.share({ message });
    return 'offered';
  },
  async json(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.write(json);
    try {
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      // The app that she chose may still be reading it when the sheet closes.
      setTimeout(() => file.exists && file.delete(), 60_000);
    }
  },
};
