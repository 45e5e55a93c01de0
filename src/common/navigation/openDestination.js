import { router } from 'expo-router';

/** Opens a top-level screen from any screen, without stacking a second copy of it. */
export function openDestination(href) {
  // Removing the current screen runs its discard guard. Covering it would hide a changed form.
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
