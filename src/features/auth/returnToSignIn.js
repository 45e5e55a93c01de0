import { router } from 'expo-router';

/** Also works on a screen that a link opened, which has no history. */
export function returnToSignIn() {
  router.dismissTo('/sign-in');
}
