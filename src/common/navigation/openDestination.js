import { router } from 'expo-router';

/** Opens a top-level screen from any screen, without stacking a second copy of it. */
export function openDestination(href) {
  // `dismissTo` runs the current screen's discard guard. `navigate` would hide its unsaved form.
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
