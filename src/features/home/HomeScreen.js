import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrentShoots } from './CurrentShoots';
import { GoalSummaryCard } from './GoalSummaryCard';
import { Shortcuts } from './Shortcuts';
import { SummaryCard } from './SummaryCard';
import { UpcomingRows } from './UpcomingRows';
import { ProfileAvatar } from '../../common/account/ProfileAvatar';
import { Columns } from '../../components/layout/Columns';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatFullDate } from '../../domain/dateFormat';
import { getClockTimeInZone } from '../../domain/dates';
import { useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { selectDays } from '../../store/selectors';
import { sizes } from '../../theme';
import { LostAccountBanner } from '../auth/LostAccountBanner';
import { SetupCard } from '../editor/SetupForms';

const MORNING_START = '04:00';
const AFTERNOON_START = '12:00';
const EVENING_START = '17:00';

export function HomeScreen() {
  const { colors } = useTheme();
  const { syncNow } = useSync();
  const { isWide } = useBreakpoints();
  const hasShoots = useStore((state) => selectDays(state).length > 0);
  // The first render prices no checks. The rest mounts below it in one commit, so nothing moves.
  const hasDetails = useDeferredValue(true, false);
  return (
    <ScrollScreen
      header={<HomeHeader hasShoots={hasShoots} />}
      backdrop={
        <LinearGradient
          colors={[colors.headerGradientStart, colors.background]}
          style={styles.gradient}
        />
      }
      maxWidth={sizes.contentMaxWidth}
      onRefresh={syncNow}
    >
      <LostAccountBanner />
      <Columns
        first={
          <>
            <CurrentShoots hasShoots={hasShoots} />
            {!hasShoots && <SetupCard />}
            {hasDetails && isWide && <UpcomingRows />}
            {hasDetails && isWide && <Shortcuts />}
          </>
        }
        second={
          hasDetails && (
            <>
              <SummaryCard />
              <GoalSummaryCard />
              {!isWide && <UpcomingRows />}
              {!isWide && <Shortcuts />}
            </>
          )
        }
      />
    </ScrollScreen>
  );
}

function getDayPeriod(clockTime) {
  if (clockTime < MORNING_START || clockTime >= EVENING_START) {
    return 'evening';
  }
  return clockTime < AFTERNOON_START ? 'morning' : 'afternoon';
}

function HomeHeader({ hasShoots }) {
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

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 220 },
});
