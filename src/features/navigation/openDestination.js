import { router } from 'expo-router';

/** Opens a top-level screen from any screen, without stacking a second copy of it. */
export function openDestination({ href, isTab }) {
  if (isTab && router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href, { dangerouslySingular: !isTab });
  }
}
