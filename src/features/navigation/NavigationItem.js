import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

// Five labels share the width of a phone, so they cannot follow the largest text sizes.
const MAX_LABEL_FONT_SCALE = 1.15;

/** A destination in the tab bar or the sidebar. */
export function NavigationItem({ destination, isSelected, isHorizontal = false, onPress, style }) {
  const { t } = useTranslation();
  const label = t(`navigation.destinations.${destination.id}`);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const icon = isSelected ? destination.icon : `${destination.icon}-outline`;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isHorizontal && styles.horizontalItem, style]}
    >
      <Icon name={icon} size={sizes.iconLarge} color={color} />
      <AppText
        variant={isHorizontal ? 'bodyStrong' : 'overline'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  horizontalItem: {
    minHeight: sizes.control,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
