import { router } from 'expo-router';

export function openPlanSheet() {
  // Unlike `push`, `navigate` opens one sheet on a double tap.
  router.navigate('/plans');
}
