import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { sizes, spacing } from '../../theme';
import { AppText, Caption } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/**
 * A single choice from a list. Choosing an option closes the sheet.
 * @param {{ options: { value: unknown, label: string, hint?: string }[] }} props
 */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
        style={styles.option}
      >
        <View style={styles.text}>
          <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</AppText>
          <Caption>{option.hint}</Caption>
        </View>
        {isSelected && <Icon name="checkmark" color="onPrimaryContainer" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(renderOption)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
