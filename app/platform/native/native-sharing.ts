import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharedFile, Sharing } from '../sharing';

/**
 * The receiving app may read the file after the sheet closes, so the file is deleted by the next share
 * (or by the system, with the rest of the cache).
 */
async function shareFile({ fileName, mimeType, content }: SharedFile, encoding: 'utf8' | 'base64'): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (file) => shareFile(file, 'utf8'),
  async shareViewAsImage(viewRef, fileName) {
    const content = await captureRef(viewRef, { format: 'png', result: 'base64' });
    await shareFile({ fileName, mimeType: 'image/png', content }, 'base64');
  },
};
