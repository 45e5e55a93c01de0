import { router } from 'expo-router';

/** Leaves the current screen. A screen opened by a link has no history, so it goes to Home. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
