import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePayLine } from '../../common/pay/describePayLine';
import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { KeyAmount } from '../../components/KeyCard';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { calculateMileageLine } from '../../domain/pay/allowances';
import { hasPayLine } from '../../domain/pay/dayPay';
import { MAX_CENTER_DISTANCE_MILES } from '../../domain/zone/studioZone';
import { formatMilesOutside, getZoneStatus, hasMileageRate } from '../../domain/zone/zoneStatus';
import { spacing } from '../../theme';

const BADGE_TONES = { inside: 'success', outside: 'primary' };

function getCaptionContext(shoot, hasMap) {
  if (!hasMileageRate(shoot)) {
    return 'noRate';
  }
  return hasMap ? undefined : 'locked';
}

/** The distance beyond the boundary and the mileage that it earns. */
export function ZoneSummary({ shoot, savedDay, hasMap }) {
  const { t } = useTranslation();
  const status = getZoneStatus(shoot);
  const hasDistance = shoot.inZone !== null;
  const title = t(`zone.summary.${status}.title`, { miles: formatMilesOutside(shoot) });
  return (
    <View>
      <View aria-live="polite" style={styles.headline}>
        <View style={styles.text}>
          {hasDistance ? (
            <KeyAmount color="onSurface">{title}</KeyAmount>
          ) : (
            <AppText variant="sheetTitle">{title}</AppText>
          )}
          <Caption>
            {t(`zone.summary.${status}.caption`, {
              maxMiles: MAX_CENTER_DISTANCE_MILES,
              context: getCaptionContext(shoot, hasMap),
            })}
          </Caption>
        </View>
        {hasDistance && (
          <Badge
            tone={BADGE_TONES[status]}
            label={t(`zone.status.${status}`)}
            style={styles.badge}
          />
        )}
      </View>
      {status === 'outside' && (
        <View style={styles.mileage}>
          {hasMileageRate(shoot) ? (
            <MileageRow shoot={shoot} savedDay={savedDay} />
          ) : (
            <NoMileageRateRow shootId={shoot.id} />
          )}
        </View>
      )}
    </View>
  );
}

function MileageRow({ shoot, savedDay }) {
  const { t } = useTranslation();
  const line = calculateMileageLine(shoot);
  // False for an unsaved pin, an overridden amount and a canceled day.
  const isInPay = hasPayLine(savedDay, line);
  return (
    <ListRow
      leading={<IconCircle icon="car-outline" tone={isInPay ? 'success' : 'neutral'} />}
      title={isInPay ? t('zone.mileageAdded') : t('zone.mileageForDistance')}
      subtitle={describePayLine(line).caption}
      trailing={<RowAmount amountCents={line.amountCents} />}
    />
  );
}

function NoMileageRateRow({ shootId }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon="car-outline" />}
      title={t('zone.noMileageRate.title')}
      subtitle={t('zone.noMileageRate.hint')}
      hasChevron
      onPress={() => router.navigate(`/shoot/${shootId}/edit`)}
    />
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  mileage: { marginBottom: -spacing.md },
});
