import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatMoney } from '../../domain/money';
import { radius, sizes, spacing, tones } from '../../theme';

/** A tinted link to something that needs the actor's attention. */
export function NoticeRow({ tone, icon, message, amountCents, href }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {amountCents !== undefined && (
          <AppText variant="amount" color={foreground}>
            {formatMoney(amountCents)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  message: { flexShrink: 1 },
});
