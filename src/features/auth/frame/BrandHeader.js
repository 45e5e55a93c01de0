import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../../components/AppLogo';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { sizes, spacing } from '../../../theme';

const LOGO_SIZES = { full: 64, compact: 32 };

export function FullBrandHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.fullHeader}>
      <AppLogo size={LOGO_SIZES.full} />
      <AppText variant="keyAmount" color="onSurfaceInverse" style={styles.fullName}>
        {t('common.appName')}
      </AppText>
      <AppText color="onSurfaceInverseVariant" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

export function CompactBrandHeader({ onBack }) {
  const { t } = useTranslation();
  return (
    <View style={styles.compactHeader}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="arrow-back" tone="inverse" label={t('common.back')} onPress={onBack} />
        )}
      </View>
      <View style={styles.compactBrand}>
        <AppLogo size={LOGO_SIZES.compact} />
        <AppText variant="screenTitle" color="onSurfaceInverse" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </AppText>
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  fullHeader: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: 52,
    paddingHorizontal: spacing.lg,
  },
  fullName: { marginTop: spacing.sm, fontSize: 30, letterSpacing: 0 },
  compactHeader: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: 44,
    paddingHorizontal: spacing.lg,
  },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { width: sizes.touchTarget, height: sizes.touchTarget },
});
