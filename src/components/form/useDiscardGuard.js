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

  // The question appears on this screen, so it must be the visible one.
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

  // The navigation waits for the render that turns the guard off.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return { isLeaving: exit !== null, leaveScreen: (navigate) => setExit({ navigate }) };
}
