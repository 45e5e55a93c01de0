import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { Touchable } from '../../components/Touchable';
import { formatClockTime } from '../../domain/dateFormat';
import { describeRoleAndLocation } from '../../shared/shoots/describeShoot';
import { sizes, spacing } from '../../theme';

/** The status badge and call time, and unless `title` is null, a link to the shoot. */
export function ClockHeader({ shoot, title }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SpreadRow>
        <Badge tone="solid" icon="videocam" label={t('shoots.status.shooting_today')} />
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {t('payClock.callTime', { time: formatClockTime(shoot.callTime) })}
        </AppText>
      </SpreadRow>
      {title !== null && (
        <Touchable onPress={() => router.navigate(`/shoot/${shoot.id}`)} style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="sectionTitle" color="onSurfaceInverse" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="onSurfaceInverseVariant" numberOfLines={2}>
              {describeRoleAndLocation(shoot)}
            </AppText>
          </View>
          <Icon name="chevron-forward" color="onSurfaceInverseVariant" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.xxs },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
});
