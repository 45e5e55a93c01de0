import { ScreenErrorBoundary } from '../../features/navigation/CrashScreen';

export { AccountLayout as default } from '../../features/navigation/AccountLayout';

export const unstable_settings = {
  // Keeps the tabs under a screen that a link or an alert opened.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};
