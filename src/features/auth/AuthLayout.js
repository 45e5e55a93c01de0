import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { AppStack } from '../../common/navigation/AppStack';
import { useSession } from '../../hooks/useSession';

/** Routes to `verify` while the session is unverified, and to the sign-in screens otherwise. */
export function AuthLayout() {
  const isUnverified = useSession((session) => session.status === 'unverified');
  return (
    <>
      <StatusBar style="light" />
      <AppStack>
        <Stack.Protected guard={!isUnverified}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="forgot-password" />
        </Stack.Protected>
        <Stack.Protected guard={isUnverified}>
          <Stack.Screen name="verify" />
        </Stack.Protected>
      </AppStack>
    </>
  );
}
