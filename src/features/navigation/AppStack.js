import { Stack } from 'expo-router';

import { OverlayHost } from '../../components/overlay/OverlayHost';

const EDITOR_ROUTE_PATTERN = /\/(new|edit)$/;

/** A stack whose screens can show sheets. Routes named `new` or `edit` are presented as modals. */
export function AppStack() {
  return <Stack screenOptions={getScreenOptions} screenLayout={renderScreenLayout} />;
}

function getScreenOptions({ route }) {
  return {
    headerShown: false,
    presentation: EDITOR_ROUTE_PATTERN.test(route.name) ? 'fullScreenModal' : 'card',
  };
}

function renderScreenLayout({ children }) {
  return <OverlayHost>{children}</OverlayHost>;
}
