import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { OverlayHost } from '../../components/overlay/OverlayHost';
import { ScreenStoreContext } from '../../context/ScreenStoreContext';
import { useSession } from '../../hooks/useSession';
import { createRetainingView } from '../../store/createRetainingView';

const EDITOR_ROUTE_PATTERN = /(^|\/)(new|edit|import)$/;
const PANNABLE_ROUTE_PATTERN = /\/(photo|pdf|zone)$/;
const PLAN_SHEET_ROUTE_NAME = 'plans';

/** A stack whose screens can show sheets. Routes named `new`, `edit` or `import` are modals. */
export function AppStack({ children }) {
  return (
    <Stack screenOptions={getScreenOptions} screenLayout={renderScreenLayout}>
      {children}
    </Stack>
  );
}

function getScreenOptions({ route }) {
  if (route.name === PLAN_SHEET_ROUTE_NAME) {
    return { headerShown: false, presentation: 'transparentModal', animation: 'fade' };
  }
  return {
    headerShown: false,
    // On iOS an explicit 'card' that an alert opens above a modal is pushed behind that modal.
    presentation: EDITOR_ROUTE_PATTERN.test(route.name) ? 'fullScreenModal' : undefined,
    // Since iOS 26 a rightward drag anywhere goes back, which conflicts with panning the content.
    fullScreenGestureEnabled: PANNABLE_ROUTE_PATTERN.test(route.name) ? false : undefined,
  };
}

function renderScreenLayout({ children }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

function ScreenLayout({ children }) {
  const store = useSession((session) => session.userScope.store);
  const screenStore = useMemo(() => createRetainingView(store), [store]);
  return (
    <ScreenStoreContext value={screenStore}>
      <OverlayHost>{children}</OverlayHost>
    </ScreenStoreContext>
  );
}
