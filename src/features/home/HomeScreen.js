import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { CurrentShoots } from './CurrentShoots';
import { GoalPromptRow, GoalSummaryCard } from './GoalSummaryCard';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';
import { SummaryCard } from './SummaryCard';
import { Columns } from '../../components/layout/Columns';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { useTheme } from '../../context/ThemeContext';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { selectDays, selectGoalSummary } from '../../store/selectors';
import { sizes } from '../../theme';
import { SetupCard } from '../editor/SetupForms';

export function HomeScreen() {
  const { colors } = useTheme();
  const { syncNow } = useSync();
  const { isWide } = useBreakpoints();
  const hasShoots = useStore((state) => selectDays(state).length > 0);
  const goalSummary = useClockSelector(selectGoalSummary);
  const hasGoalCard =
    goalSummary.progress !== null || goalSummary.earnedCents + goalSummary.bookedCents > 0;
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
      <Columns
        first={
          <>
            <CurrentShoots hasShoots={hasShoots} />
            {!hasShoots && <SetupCard />}
            {isWide && <Shortcuts />}
          </>
        }
        second={
          <>
            <SummaryCard>{!hasGoalCard && <GoalPromptRow month={goalSummary.month} />}</SummaryCard>
            {hasGoalCard && <GoalSummaryCard summary={goalSummary} />}
            {!isWide && <Shortcuts />}
          </>
        }
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 220 },
});
