import { setStringAsync } from 'expo-clipboard';
import type { Share } from './ports';

export const share: Share = {
  async text(text) {
    if (!('share' in navigator)) {
      if (!(await setStringAsync(text))) throw new Error('The browser refused the clipboard.');
      return 'copied';
    }
    await navigator.share({ text }).catch((error: unknown) => {
      const closedByHer = error instanceof DOMException && error.name === 'AbortError';
      if (!closedByHer) throw error;
    });
    return 'offered';
  },
  json(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
