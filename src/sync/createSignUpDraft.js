import { parseJson } from '../api/parseJson';
import { createSerialQueue } from '../store/createSerialQueue';

const REFERRAL_CODE_KEY = 'signUp:referralCode';

const getNameKey = (provider) => `signUp:${provider}Name`;

/**
 * Stores what a sign-up needs across failed requests and restarts, until the server has it. No
 * method rejects, because a full device must still sign in.
 */
export function createSignUpDraft(storage) {
  const enqueue = createSerialQueue();
  const accessStorage = (operation) => enqueue(operation).catch(() => null);
  const readValue = (key) =>
    accessStorage(async () => parseJson((await storage.getMany([key]))[key]));
  const writeValue = (key, value) =>
    accessStorage(() => storage.setMany({ [key]: JSON.stringify(value) }));
  const removeValue = (key) => accessStorage(() => storage.removeMany([key]));

  return {
    readReferralCode: async () => (await readValue(REFERRAL_CODE_KEY)) ?? '',
    saveReferralCode: (text) => writeValue(REFERRAL_CODE_KEY, text),
    clearReferralCode: () => removeValue(REFERRAL_CODE_KEY),

    /** Apple returns the name of the user `subject` only on the first authorization. */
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
