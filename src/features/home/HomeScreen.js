import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { CurrentShoots } from './CurrentShoots';
import { GoalSummaryCard } from './GoalSummaryCard';
import { HomeHeader } from './HomeHeader';
import { NextPayments } from './NextPayments';
import { PaymentNotices } from './PaymentNotices';
import { Shortcuts } from './Shortcuts';
import { Columns } from '../../components/layout/Columns';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { useSync } from '../../hooks/useSync';
import { sizes } from '../../theme';

export function HomeScreen() {
  const { colors } = useTheme();
  const { syncNow } = useSync();
  return (
    <ScrollScreen
      header={<HomeHeader />}
      backdrop={
        <LinearGradient
          colors={[colors.headerGradientStart, colors.background]}
          style={styles.gradient}
        />
      }
      maxWidth={sizes.contentMaxWidth}
      onRefresh={syncNow}
    >
      <Columns
        first={
          <>
            <CurrentShoots />
            <PaymentNotices />
          </>
        }
        second={
          <>
            <GoalSummaryCard />
            <Shortcuts />
            <NextPayments />
          </>
        }
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 220 },
});
