import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
