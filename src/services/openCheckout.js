import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens the operator's checkout page and resolves when the user closes it. */
export async function openCheckout({ checkoutUrl, planId, userId }) {
  const url = new URL(checkoutUrl);
  url.searchParams.set('plan', planId);
  url.searchParams.set('userId', userId);
  // On Android `openBrowserAsync` resolves on opening. An ephemeral session skips the sign-in
  // prompt of iOS.
  await openAuthSessionAsync(url.toString(), null, { preferEphemeralSession: true });
}
