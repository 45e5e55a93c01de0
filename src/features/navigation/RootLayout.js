import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { CrashScreen } from './CrashScreen';
import { useAppFonts } from './useAppFonts';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { useAlertReconciliation } from '../alerts/useAlertReconciliation';

export function RootLayout() {
  const { retryLoad } = useClient();
  const status = useSession((session) => session.status);
  const loadError = useSession((session) => session.loadError);
  const areFontsSettled = useAppFonts();
  const isReady = areFontsSettled && status !== 'loading';
  useAlertReconciliation();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (status === 'load_failed') {
    return <CrashScreen error={loadError} retry={retryLoad} />;
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signed_in'}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signed_in'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
