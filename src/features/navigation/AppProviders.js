import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ProfileThemeProvider } from './ProfileThemeProvider';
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
              <ToastProvider>{children}</ToastProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </ProfileThemeProvider>
      </ClientContext>
    </ServicesContext>
  );
}
