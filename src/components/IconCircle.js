import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, tones } from '../theme';
import { Icon } from './Icon';

const DEFAULT_DIAMETER = 40;
const ICON_TO_DIAMETER_RATIO = 0.48;

export function IconCircle({ icon, tone = 'neutral', diameter = DEFAULT_DIAMETER }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(diameter * ICON_TO_DIAMETER_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
