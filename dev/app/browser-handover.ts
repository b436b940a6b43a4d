import type { Handover } from '@/services/device/device';

/** Logs what a phone would pass to another app, where a developer or a journey can read it. */
function announce(what: string): void {
  console.info(`handover: ${what}`);
}

export const browserHandover: Handover = {
  async openUrl(url) {
    announce(url);
    if (url.startsWith('http') && !navigator.webdriver) window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => announce('settings'),
  shareText: async (text) => announce(text),
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  // A download leaves no temporary copy.
  deleteSharedFiles() {},
};
