export { expect } from '@playwright/test';

export { createAccount, createEmail, PASSWORD } from './accounts';
export { enterMailedCode, expectSignedIn, submitSignIn, submitSignUp } from './auth';
export { goOffline, goOnline, openDeveloperPanel, readDeviceState } from './device';
export { expectDecodedImage, PHOTO, pickFile } from './files';
export { test } from './fixtures';
export {
  fillField,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  pickDateTime,
  pressButton,
  selectRadio,
} from './interactions';
export { readCode } from './mail';
export { startTapCounter } from './tapCounter';
export { getRelativeDate, setClock, TIME_ZONE } from './time';
