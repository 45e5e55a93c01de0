import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { sizes } from '../theme';

const DOUBLE_TAP_INTERVAL_MS = 400;
const BLOCKED_RADIUS = sizes.touchTarget / 2;

/** Holds `blockSecondTap({ pageX, pageY })`, which a control calls when it is pressed. */
export const DoubleTapContext = createContext(() => {});

function useIsVoiceOverEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/**
 * Blocks touches around each tap for DOUBLE_TAP_INTERVAL_MS. Otherwise the second tap of a double
 * tap would press the control that the first tap rendered at that position.
 */
export function DoubleTapGuard({ children }) {
  const [tapPoint, setTapPoint] = useState(null);
  // VoiceOver presses by simulating a tap, and mounting a FullWindowOverlay moves its focus.
  const isVoiceOverEnabled = useIsVoiceOverEnabled();

  useEffect(() => {
    if (!tapPoint) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setTapPoint(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [tapPoint]);

  return (
    <DoubleTapContext value={setTapPoint}>
      {children}
      {tapPoint && !isVoiceOverEnabled && <BlockedArea {...tapPoint} />}
    </DoubleTapContext>
  );
}

function BlockedArea({ pageX, pageY }) {
  const position = { left: pageX - BLOCKED_RADIUS, top: pageY - BLOCKED_RADIUS };
  const area = <View collapsable={false} style={[styles.area, position]} />;
  // On iOS a native modal screen covers everything that is mounted at the root.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{area}</FullWindowOverlay>
  ) : (
    area
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', width: 2 * BLOCKED_RADIUS, height: 2 * BLOCKED_RADIUS },
});
