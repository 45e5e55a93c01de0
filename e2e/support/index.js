export { expect } from '@playwright/test';

export { createAccount, createEmail, PASSWORD } from './accounts';
export {
  goOffline,
  goOnline,
  openDeveloperPanel,
  pickDateTime,
  pressButton,
  readDeviceState,
} from './device';
export { test } from './fixtures';
export { readCode } from './mail';
export { getRelativeDate, setClock } from './time';
