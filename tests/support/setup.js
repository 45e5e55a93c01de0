import 'react-native-gesture-handler/jestSetup';

import { DEFAULT_NOW } from './clock';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// The library's mock renders no footer.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  default: ({ footerComponent: Footer, children }) => (
    <>
      {children}
      {Footer && <Footer />}
    </>
  ),
  BottomSheetFooter: ({ children }) => children,
}));

// React records a stack trace for each element. At Jest's depth of 100 that is a fifth of the time.
Error.stackTraceLimit = 10;

// No test reads the real clock, so results do not depend on the date or the machine's speed.
beforeEach(() => jest.useFakeTimers({ now: new Date(DEFAULT_NOW) }));
