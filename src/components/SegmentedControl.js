import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';

/**
 * Switches a whole screen between two or three views.
 * @param {{ label: string, options: { value: unknown, label: string }[] }} props
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.outlineStrong };

  function selectOption(option) {
    haptics.signalSelection();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && [styles.selected, selectedStyle]]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xxs + 1 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs },
  selected: { borderRadius: radius.control - spacing.xxs, borderWidth: StyleSheet.hairlineWidth },
});
