import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { openPlanSheet } from './openPlanSheet';
import { hasProAccess } from '../../domain/account/membership';
import { useClockValue } from '../../hooks/useClockValue';
import { useSession } from '../../hooks/useSession';

/**
 * Gates a Pro feature on the last known subscription.
 * @param {{ promptsOnOpen?: boolean }} [options] `promptsOnOpen` opens the plan sheet the first time
 *   that the calling screen is focused without Pro.
 * @returns {{ hasPro: boolean, requirePro: () => boolean }} `requirePro` returns `hasPro`, and opens
 *   the plan sheet when it is false.
 */
export function useProAccess({ promptsOnOpen = false } = {}) {
  const subscription = useSession((session) => session.account.subscription);
  const hasPro = useClockValue(() => hasProAccess(subscription, Date.now()));
  const shouldPrompt = useIsFocused() && promptsOnOpen && !hasPro;
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (shouldPrompt && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      openPlanSheet();
    }
  }, [shouldPrompt]);

  function requirePro() {
    if (!hasPro) {
      openPlanSheet();
    }
    return hasPro;
  }

  return { hasPro, requirePro };
}
