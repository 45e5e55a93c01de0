import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { CrashScreen } from './CrashScreen';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { fontFamilies } from '../../theme';
import { useAlertReconciliation } from '../alerts/useAlertReconciliation';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamilies.display]: Montserrat_700Bold,
  [fontFamilies.displaySemiBold]: Montserrat_600SemiBold,
  [fontFamilies.text]: Inter_400Regular,
  [fontFamilies.textSemiBold]: Inter_600SemiBold,
};

/** Loads the bundled fonts. Returns true once loading has ended, successfully or not. */
function useAppFonts() {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}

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
