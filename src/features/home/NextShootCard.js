import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { KeyAmount } from '../../components/KeyAmount';
import { KeyCard } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { Touchable } from '../../components/Touchable';
import { formatClockTime, formatWeekdayDate } from '../../domain/dateFormat';
import { countDaysBetween } from '../../domain/dates';
import { describeRoleAndLocation } from '../../shared/shoots/describeShoot';

export function NextShootCard({ row: { shoot, production }, today }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(today, shoot.date);
  return (
    <Touchable onPress={() => router.navigate(`/shoot/${shoot.id}`)}>
      <KeyCard>
        <SpreadRow>
          <Badge tone="inverseAccent" icon="calendar" label={t('home.nextShoot.badge')} />
          <AppText variant="caption" color="onSurfaceInverseVariant">
            {dayCount === 1
              ? t('home.nextShoot.tomorrow')
              : t('home.nextShoot.inDays', { count: dayCount })}
          </AppText>
        </SpreadRow>
        <View>
          <AppText variant="sectionTitle" color="onSurfaceInverse">
            {production.title}
          </AppText>
          <AppText variant="caption" color="onSurfaceInverseVariant">
            {describeRoleAndLocation(shoot)}
          </AppText>
        </View>
        <View>
          <KeyAmount>{formatWeekdayDate(shoot.date)}</KeyAmount>
          <AppText variant="bodyStrong" color="inverseAccent">
            {t('home.nextShoot.call', { time: formatClockTime(shoot.callTime) })}
          </AppText>
        </View>
      </KeyCard>
    </Touchable>
  );
}
