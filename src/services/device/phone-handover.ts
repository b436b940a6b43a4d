import { Directory, File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Handover } from './device';

export const phoneHandover: Handover = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet has closed, so it stays until the next.
    const folder = new Directory(Paths.cache, 'handover');
    folder.create({ overwrite: true });
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
