import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { CODE_LENGTH } from '../../../domain/account/emailCode';
import { radius, spacing } from '../../../theme';

export function CodeCells({ value, isFocused, hasError }) {
  const { colors } = useTheme();
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function getBorderColor(index) {
    if (hasError) {
      return colors.onErrorContainer;
    }
    return index === activeIndex ? colors.primary : colors.outlineStrong;
  }

  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({ length: CODE_LENGTH }, (_cell, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index === activeIndex && styles.activeCell,
            { borderColor: getBorderColor(index) },
          ]}
        >
          <AppText variant="screenTitle">{value[index]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  activeCell: { borderWidth: 2 },
});
