import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ProfileThemeProvider } from './ProfileThemeProvider';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { ToastProvider } from '../../components/overlay/ToastProvider';
import { ClientContext } from '../../context/ClientContext';
import { ServicesContext } from '../../context/ServicesContext';

export function AppProviders({ services, client, children }) {
  return (
    <ServicesContext value={services}>
      <ClientContext value={client}>
        <ProfileThemeProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <DoubleTapGuard>
                <ToastProvider>{children}</ToastProvider>
              </DoubleTapGuard>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </ProfileThemeProvider>
      </ClientContext>
    </ServicesContext>
  );
}
