import { Directory, File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Handover } from './device';

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'handover');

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
    const directory = getShareDirectory();
    directory.create({ overwrite: true });
    const file = new File(directory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
