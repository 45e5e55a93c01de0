// Each function returns a comparison key, which is '' for a blank or null value.
import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js';

import { extractAddress } from './addresses';
import { normalizeText, removeInvisibleCharacters } from '../text';

const DEFAULT_REGION_CODE = 'US';
const PHONE_SUFFIX_LENGTH = 5;
// Each captures digits that no calling code or trunk prefix changes: a whole North American number,
// and the last eight digits of any number that has ten.
const FIXED_DIGIT_PATTERNS = [/^1?([2-9]\d{9})$/, /\d\d(\d{8})$/];

/** `regionCode` is the country of a number with no calling code. The extension is in the key. */
export function getPhoneKey(phone, regionCode) {
  const text = normalizeText(phone);
  const country = isSupportedCountry(regionCode) ? regionCode : DEFAULT_REGION_CODE;
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (!phoneNumber) {
    return text.replace(/\D/g, '');
  }
  return `${phoneNumber.number};${phoneNumber.ext ?? ''}`;
}

/** Returns the last digits, which every spelling of a number shares. It needs no parsing. */
export function getPhoneSuffixKey(phone) {
  return parseDigits(phone ?? '').slice(-PHONE_SUFFIX_LENGTH);
}

function hasDifferentDigits(phone, otherPhone) {
  const digitTexts = [phone, otherPhone].map((text) => text.replace(/\D/g, ''));
  return FIXED_DIGIT_PATTERNS.some((pattern) => {
    const [digits, otherDigits] = digitTexts.map((text) => pattern.exec(text)?.[1]);
    return digits && otherDigits && digits !== otherDigits;
  });
}

/** Compares the keys of two numbers. Parsing is slow, so their text decides where it can. */
export function isSamePhone(phone, otherPhone, regionCode) {
  if (phone === otherPhone) {
    return true;
  }
  if (hasDifferentDigits(phone, otherPhone)) {
    return false;
  }
  return getPhoneKey(phone, regionCode) === getPhoneKey(otherPhone, regionCode);
}

/** Ignores case and spacing but not accents, which distinguish email addresses. */
export function getCaselessKey(text) {
  return removeInvisibleCharacters(text ?? '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s/g, '');
}

/** Also ignores the punctuation around a pasted address. */
export function getEmailKey(email) {
  return email ? getCaselessKey(extractAddress(email)) : '';
}

/** Ignores case, spacing and accents. */
export function getNameKey(name) {
  return normalizeText(name).replace(/ /g, '');
}
