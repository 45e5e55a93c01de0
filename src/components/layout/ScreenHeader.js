import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../theme';
import { AppText, Caption, MaxFontScaleContext } from '../AppText';
import { IconButton } from '../IconButton';
import { goBack } from './goBack';
import { DetailPaneContext } from './SplitView';

/**
 * A centered title between a round back button and an optional `action`. A modal screen gets a
 * close button instead, and the detail pane of a `SplitView` gets neither.
 */
export function ScreenHeader({ title, subtitle, action, isModal = false }) {
  const { t } = useTranslation();
  const isDetailPane = use(DetailPaneContext);
  return (
    <MaxFontScaleContext value={maxFontScales.header}>
      <View style={styles.header}>
        <View style={styles.side}>
          {!isDetailPane && (
            <IconButton
              icon={isModal ? 'close' : 'arrow-back'}
              label={isModal ? t('common.close') : t('common.back')}
              onPress={() => goBack()}
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="sectionTitle" align="center" numberOfLines={2}>
            {title}
          </AppText>
          <Caption align="center" numberOfLines={2}>
            {subtitle}
          </Caption>
        </View>
        <View style={styles.side}>{action}</View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titles: { flex: 1 },
});
