import { router } from 'expo-router';

/** Navigates to sign-in, also from a deep link, where `router.back` has no history. */
export function returnToSignIn() {
  router.dismissTo('/sign-in');
}
