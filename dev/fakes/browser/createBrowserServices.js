import './browser.css';

import { TextInput } from 'react-native';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPdfView } from './BrowserPdfView';
import { browserFileHost } from './fileHost';
import { browserNetwork } from './network';
import { runtimeServices } from '../../../src/services/runtimeServices';
import { createFakeCapabilities } from '../createFakeCapabilities';
import { limitKeyCount } from '../limitKeyCount';

export function createBrowserServices({ apiUrl, deviceStore }) {
  const { createId } = runtimeServices;
  return {
    apiUrl,
    ...runtimeServices,
    ...createFakeCapabilities({ deviceStore, createId, fileHost: browserFileHost }),
    storage: limitKeyCount(runtimeServices.storage),
    legacyStorage: limitKeyCount(runtimeServices.legacyStorage),
    network: browserNetwork,
    DateTimePicker: BrowserDateTimePicker,
    PdfView: BrowserPdfView,
    // BottomSheetTextInput calls a TextInput API that react-native-web lacks.
    SheetTextInput: TextInput,
  };
}
