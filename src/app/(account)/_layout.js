export { AccountLayout as default } from '../../features/navigation/AccountLayout';

// Keeps the tabs under a screen that a link or an alert opened.
export const unstable_settings = { anchor: '(tabs)' };
