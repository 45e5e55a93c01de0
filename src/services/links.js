import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { parseIncompletePhoneNumber } from 'libphonenumber-js';
import { Platform } from 'react-native';

const EXTENSION_PATTERN = /(?:ext[a-z]*|x|[#,;])\W*(\d[\d,;#*]*)\W*$/i;

// Adds no country code, because the dialer resolves a national number from the device's region.
function splitPhone(phone) {
  const [number, extension] = phone.split(EXTENSION_PATTERN);
  return { number: parseIncompletePhoneNumber(number), extension };
}

function buildDialerUrl(phone) {
  const { number, extension } = splitPhone(phone);
  if (!extension) {
    return `tel:${number}`;
  }
  // Both platforms' dialers read a comma as a pause. iOS does not dial a URL that holds # or *.
  const keys =
    Platform.OS === 'ios' ? extension.replace(/[#*]/g, '') : extension.replace(/#/g, '%23');
  return `tel:${number},${keys}`;
}

// RFC 6068: a line break is CRLF, and a space is %20, which rules out URLSearchParams.
function buildMailUrl({ to, subject = '', body = '' }) {
  const recipient = encodeURIComponent(to ?? '').replace('%40', '@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

// Android offers every installed maps app for a geo URI. iOS opens Apple Maps for its web address.
function buildDirectionsUrl(destination) {
  const query = encodeURIComponent(destination);
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

/** Resolves false when no installed app handles `url`. */
async function openInApp(url) {
  try {
    return await openURL(url);
  } catch {
    // iOS also rejects when the user cancels its confirmation of a call.
    return canOpenURL(url);
  }
}

export const links = {
  openDialer: (phone) => openInApp(buildDialerUrl(phone)),
  openMessage: (phone) => openInApp(`sms:${splitPhone(phone).number}`),
  openMail: (draft) => openInApp(buildMailUrl(draft)),
  openDirections: (destination) => openInApp(buildDirectionsUrl(destination)),
  openBrowser: (url) => openBrowserAsync(url),
  openSettings: () => openSettings(),
};
