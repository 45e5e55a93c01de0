import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileSystem } from './fileSystem';

/** `uri` is a result of `fileSystem.writeExportFile` or `fileSystem.copyExportFile`. */
async function shareExportFile(uri, mimeType) {
  await shareAsync(uri, { mimeType });
}

export const sharing = {
  shareExportFile,
  /** `content` is text or a Uint8Array. */
  async shareFile({ name, mimeType, content }) {
    // Encodes text here, because the conversion to a native string can drop a byte-order mark.
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const uri = await fileSystem.writeExportFile(name, (writeBytes) => writeBytes(bytes));
    await shareExportFile(uri, mimeType);
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
