import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { EXPORT_DIRECTORY_NAME } from './cacheDirectories';

export const sharing = {
  /** `content` is text or a Uint8Array. */
  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after `shareAsync` resolves, so the next export deletes it.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
    directory.create();

    const file = new File(directory, name);
    // Bytes, because the conversion to a native string can drop a byte-order mark.
    file.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
