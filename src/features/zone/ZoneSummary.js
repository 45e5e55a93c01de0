import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { KeyAmount } from '../../components/KeyAmount';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { calculateMileageLine } from '../../domain/pay/allowances';
import { isMileageInPay } from '../../domain/pay/dayPay';
import { MAX_CENTER_DISTANCE_MILES } from '../../domain/zone/studioZone';
import { formatMilesOutside, getZoneStatus } from '../../domain/zone/zoneStatus';
import { describePayLine } from '../../shared/pay/describePayLine';
import { spacing } from '../../theme';

const BADGE_TONES = { inside: 'success', outside: 'primary' };

/** The distance beyond the boundary and the mileage that it earns. */
export function ZoneSummary({ shoot, savedRow, hasMap }) {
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
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`zone.summary.${status}.caption`, {
              maxMiles: MAX_CENTER_DISTANCE_MILES,
              context: hasMap ? undefined : 'locked',
            })}
          </AppText>
        </View>
        {hasDistance && (
          <Badge
            tone={BADGE_TONES[status]}
            label={t(`zone.status.${status}`)}
            style={styles.badge}
          />
        )}
      </View>
      {status === 'outside' && <MileageRow shoot={shoot} savedRow={savedRow} />}
    </View>
  );
}

function MileageRow({ shoot, savedRow }) {
  const { t } = useTranslation();
  const line = calculateMileageLine(shoot);
  const isInPay = isMileageInPay(line, savedRow);
  return (
    <View style={styles.mileage}>
      <ListRow
        leading={<IconCircle icon="car-outline" tone={isInPay ? 'success' : 'neutral'} />}
        title={isInPay ? t('zone.mileageAdded') : t('zone.mileageForDistance')}
        subtitle={line.amountCents > 0 ? describePayLine(line).caption : t('zone.noMileageRate')}
        trailing={<RowAmount amountCents={line.amountCents} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  mileage: { marginBottom: -spacing.md },
});
