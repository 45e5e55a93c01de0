import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DoubleTapContext } from './DoubleTapGuard';

/**
 * The base of every control: a button by default, dimmed while pressed or disabled.
 * @param {{ isRepeatable?: boolean }} props A double tap counts once, except on a control that is
 *   tapped in quick succession on purpose, such as a stepper.
 */
export function Touchable({
  role = 'button',
  isDisabled = false,
  isRepeatable = false,
  style,
  onPress,
  ...pressableProps
}) {
  const blockSecondTap = use(DoubleTapContext);

  function handlePress(event) {
    // A press from a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!isRepeatable && pageX > 0) {
      blockSecondTap({ pageX, pageY });
    }
    return onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
