import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '../../common/account/ProfileAvatar';
import { TabHeader } from '../../components/layout/TabHeader';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { formatFullDate } from '../../domain/dateFormat';
import { getClockTimeInZone } from '../../domain/dates';
import { useClockValue } from '../../hooks/useClockValue';
import { useToday } from '../../hooks/useToday';
import { sizes } from '../../theme';

const MORNING_START = '04:00';
const AFTERNOON_START = '12:00';
const EVENING_START = '17:00';

function getDayPeriod(clockTime) {
  if (clockTime < MORNING_START || clockTime >= EVENING_START) {
    return 'evening';
  }
  return clockTime < AFTERNOON_START ? 'morning' : 'afternoon';
}

export function HomeHeader({ hasShoots }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const today = useToday();
  const dayPeriod = useClockValue((now) => getDayPeriod(getClockTimeInZone(now, getTimeZone())));
  return (
    <TabHeader
      caption={formatFullDate(today)}
      title={hasShoots ? t(`home.greetings.${dayPeriod}`) : t('home.welcome')}
      action={
        <Touchable aria-label={t('home.openProfile')} onPress={() => router.navigate('/profile')}>
          <ProfileAvatar diameter={sizes.touchTarget} />
        </Touchable>
      }
    />
  );
}
