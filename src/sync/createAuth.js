import { createSignUpDraft } from './createSignUpDraft';
import { zAuthSession, zPasswordResetTicket } from '../api/schemas';
import { deleteAlertLog } from '../store/alertLog';
import { openStore } from '../store/openStore';

/** Creates the account operations. Each rejects with an ApiError whose `code` names the cause. */
export function createAuth({ http, storage, sessionManager }) {
  const { beginSession, eraseSession, refreshAccount, requestAccount, requireSession } =
    sessionManager;
  const signUpDraft = createSignUpDraft(storage);

  async function requestSession(url, body) {
    const authSession = await http.post(url, body, { responseSchema: zAuthSession });
    await beginSession(authSession);
    if (authSession.account.emailVerified) {
      await signUpDraft.clearReferralCode();
    }
  }

  return {
    signUp: ({ email, password, referralCode }) =>
      requestSession('/auth/email', {
        mode: 'sign_up',
        email,
        password,
        referralCode: omitIfBlank(referralCode),
      }),

    signIn: ({ email, password }) =>
      requestSession('/auth/email', { mode: 'sign_in', email, password }),

    /**
     * @param {'apple' | 'google'} provider
     * @param {object} fields The result of `identity[provider].signIn()`, and any `referralCode`.
     */
    async signInWithProvider(provider, { subject, displayName, referralCode, ...credentials }) {
      await requestSession(`/auth/${provider}`, {
        ...credentials,
        displayName: await signUpDraft.resolveName(provider, { subject, displayName }),
        referralCode: omitIfBlank(referralCode),
      });
      await signUpDraft.clearName(provider);
    },

    async verifyEmail({ email, code }) {
      await requestAccount({ method: 'post', url: '/auth/verify', data: { email, code } });
      await signUpDraft.clearReferralCode();
    },

    resendCode: async () =>
      requireSession().api.sendRequest({ method: 'post', url: '/auth/verify/resend' }),

    async changeEmail({ email }) {
      const session = requireSession();
      const authSession = await session.api.sendRequest({
        method: 'post',
        url: '/auth/change-email',
        data: { email },
        responseSchema: zAuthSession,
      });
      await sessionManager.replaceSession(session, authSession);
    },

    /** Resolves with `{ resetToken }`, which `confirmPasswordReset` takes. */
    requestPasswordReset: ({ email }) =>
      http.post('/auth/password-reset', { email }, { responseSchema: zPasswordResetTicket }),

    confirmPasswordReset: ({ resetToken, email, code, password }) =>
      requestSession('/auth/password-reset/confirm', { resetToken, email, code, password }),

    refreshAccount,

    /** The referral code typed before sign-up, which is kept until an account is verified. */
    readReferralCode: signUpDraft.readReferralCode,
    saveReferralCode: signUpDraft.saveReferralCode,

    applyReferralCode: ({ referralCode }) =>
      requestAccount({ method: 'post', url: '/account/referral', data: { referralCode } }),

    /** Resolves with the store state of a signed-out account, which `eraseAccount` removes. */
    readStoredState: async (userId) => (await openStore(storage, userId)).getState(),
    eraseAccount: sessionManager.eraseAccount,

    /** Removes the account's records and files from the device, also while offline. */
    async signOut() {
      const session = requireSession();
      await eraseSession(session);
      const { refreshToken } = session.authSession;
      // Ignores errors: the token is already deleted here, and an unrevoked session expires.
      await http.post('/auth/sign-out', { refreshToken }).catch(() => {});
    },

    async deleteAccount() {
      const session = requireSession();
      await session.api.sendRequest({ method: 'delete', url: '/account' });
      await eraseSession(session);
      await deleteAlertLog(storage);
    },
  };
}

function omitIfBlank(text) {
  return text?.trim() || undefined;
}
