import { AppState } from 'react-native';

export const appState = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
