import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { radius, tones } from '../../theme';

const TONES_BY_CATEGORY = { casting: 'primary', on_set: 'info', payroll: 'plain' };
const MAX_INITIAL_COUNT = 2;
const WORD_SEPARATOR_PATTERN = /[\s()"“”&,/]+/;

function getInitials(name) {
  const words = name.split(WORD_SEPARATOR_PATTERN).filter(Boolean).slice(0, MAX_INITIAL_COUNT);
  return words.map(([initial]) => initial.toUpperCase()).join('');
}

/** A contact's initials: in its category's color in a row, and large in amber on the navy card. */
export function ContactAvatar({ contact, isLarge = false }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[isLarge ? 'solid' : TONES_BY_CATEGORY[contact.category]];
  return (
    <View
      aria-hidden
      style={[styles.circle, isLarge && styles.large, { backgroundColor: colors[background] }]}
    >
      <AppText
        variant={isLarge ? 'screenTitle' : 'captionStrong'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(contact.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  large: { width: 72, height: 72 },
});
