export const CODE_LENGTH = 6;

const CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

function removeNonDigits(text) {
  return text.replace(/\D/g, '');
}

/** Returns the code in pasted text, such as "123 456" or the whole email, or null. */
export function findCode(text) {
  const match = text.match(CODE_PATTERN);
  return match && removeNonDigits(match[0]);
}

/**
 * Returns the code field's next value. A pasted code replaces the digits before it, and a digit
 * typed after a whole code starts a new one.
 */
export function parseCodeInput(text, previousValue) {
  const appendedText = text.slice(previousValue.length);
  const startsNewCode = previousValue.length === CODE_LENGTH && appendedText !== '';
  const digits = removeNonDigits(startsNewCode ? appendedText : text);
  return findCode(appendedText) ?? findCode(text) ?? digits.slice(0, CODE_LENGTH);
}
