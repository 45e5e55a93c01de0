import { createSerialQueue } from '../store/createSerialQueue';
import { readJsonValue } from '../store/storageValues';

const REFERRAL_CODE_KEY = 'signUp:referralCode';

const getNameKey = (provider) => `signUp:${provider}Name`;

/**
 * Stores what a sign-up needs across failed requests and restarts, until the server has it. No
 * method rejects, so that sign-in works when storage is full.
 */
export function createSignUpDraft(storage) {
  const enqueue = createSerialQueue();
  const accessStorage = (operation) => enqueue(operation).catch(() => null);
  const readValue = (key) => accessStorage(() => readJsonValue(storage, key));
  const writeValue = (key, value) =>
    accessStorage(() => storage.setMany({ [key]: JSON.stringify(value) }));
  const removeValue = (key) => accessStorage(() => storage.removeMany([key]));

  return {
    readReferralCode: async () => (await readValue(REFERRAL_CODE_KEY)) ?? '',
    saveReferralCode: (text) => writeValue(REFERRAL_CODE_KEY, text),
    clearReferralCode: () => removeValue(REFERRAL_CODE_KEY),

    /** Stores `displayName` or returns the stored one: Apple sends it only on first authorization. */
    async resolveName(provider, { subject, displayName }) {
      if (displayName) {
        await writeValue(getNameKey(provider), { [subject]: displayName });
        return displayName;
      }
      return (await readValue(getNameKey(provider)))?.[subject];
    },
    clearName: (provider) => removeValue(getNameKey(provider)),
  };
}
