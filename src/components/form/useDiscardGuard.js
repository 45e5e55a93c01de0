import { useNavigation } from 'expo-router';
import { StackActions, usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before any navigation removes a screen whose form has changes.
 * @returns `leaveScreen(navigate)` navigates without asking, for use after a save. `isLeaving` is
 *   true from then on, when the screen's Save button must stay disabled.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const confirmDiscard = useConfirmDiscard();
  const [exit, setExit] = useState(null);

  // Pops the screens above this one, which would hide the confirmation sheet.
  function closeCoveringScreens() {
    const { routes, index, key } = navigation.getState();
    const coveringCount = index - routes.findIndex((route) => route.key === routeKey);
    if (coveringCount > 0) {
      navigation.dispatch({
        ...StackActions.pop(coveringCount),
        source: routes[index].key,
        target: key,
      });
    }
  }

  usePreventRemove(hasChanges && exit === null, async ({ data }) => {
    closeCoveringScreens();
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  // Navigates in an effect, after the render that disables `usePreventRemove`.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return { isLeaving: exit !== null, leaveScreen: (navigate) => setExit({ navigate }) };
}
