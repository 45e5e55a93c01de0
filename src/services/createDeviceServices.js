import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';

import { appearance } from './appearance';
import { appleIdentity } from './appleIdentity';
import { createCheckoutBilling } from './billing';
import { calendar } from './calendar';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { createGoogleIdentity } from './googleIdentity';
import { haptics } from './haptics';
import { IosPdfView } from './IosPdfView';
import { links } from './links';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { openCheckout } from './openCheckout';
import { printer } from './printer';
import { runtimeServices } from './runtimeServices';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

function normalizeApiUrl(apiUrl) {
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received ${apiUrl}`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Creates the phone's adapters. Weather and credits have no provider, so they are null. */
export function createDeviceServices({ apiUrl = process.env.EXPO_PUBLIC_API_URL } = {}) {
  return {
    ...runtimeServices,
    apiUrl: normalizeApiUrl(apiUrl),
    legalUrls: {
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
      terms: process.env.EXPO_PUBLIC_TERMS_URL,
    },
    secureStorage,
    network: createNetwork(),
    appearance,
    haptics,
    links,
    sharing,
    printer,
    notifier: createNotifier(),
    calendar,
    location,
    filePicker,
    fileSystem,
    identity: {
      apple: appleIdentity,
      google: createGoogleIdentity({
        webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      }),
    },
    createBilling: (apiCalls) => createCheckoutBilling({ ...apiCalls, openCheckout }),
    weather: null,
    credits: null,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    PdfView: Platform.OS === 'ios' ? IosPdfView : null,
    SheetTextInput: BottomSheetTextInput,
  };
}
