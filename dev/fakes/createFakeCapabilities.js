import { createFakeCalendar } from './calendar';
import { appendItem } from './deviceStore';
import { createFakeFilePicker } from './filePicker';
import { createFakeFileSystem } from './fileSystem';
import { createFakeLinks } from './links';
import { createFakeLocation } from './location';
import { createFakeNotifier } from './notifier';
import { createFakeSecureStorage } from './secureStorage';

/**
 * Creates the fakes of a phone's capabilities, for the browser and for Node.
 * @param {object} dependencies
 * @param {object} dependencies.fileHost The file operations that differ between the two:
 *   `blobStore`, `blobUris`, `chooseFiles`, `postFile` and `saveFile`.
 */
export function createFakeCapabilities({ deviceStore, createId, fileHost }) {
  const exportFiles = new Map();
  return {
    secureStorage: createFakeSecureStorage(deviceStore),
    appearance: { setTheme() {} },
    haptics: { signalSuccess() {}, signalSelection() {} },
    links: createFakeLinks(deviceStore),
    sharing: {
      shareFile: async (file) => fileHost.saveFile(file),
      shareExportFile: async (uri, mimeType) =>
        fileHost.saveFile({ ...exportFiles.get(uri), mimeType }),
      shareText: async (message) => appendItem(deviceStore, 'sharedTexts', message),
    },
    // The fake PDF holds the HTML, so that a test can read it.
    printer: { createPdf: async (html) => new TextEncoder().encode(html) },
    notifier: createFakeNotifier(deviceStore),
    calendar: createFakeCalendar({ deviceStore, createId }),
    location: createFakeLocation(deviceStore),
    filePicker: createFakeFilePicker({ deviceStore, ...fileHost }),
    fileSystem: createFakeFileSystem({ deviceStore, exportFiles, ...fileHost }),
  };
}
