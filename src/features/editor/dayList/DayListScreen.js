import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatchUpStep } from './CatchUpStep';
import { DayTimesRow } from './DayTimesRow';
import { useCatchUpQueue } from './useCatchUpQueue';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { formatWorkDates } from '../../../common/payments/describeCheck';
import { DayTimesSheet } from '../../../common/times/DayTimesSheet';
import { Button } from '../../../components/Button';
import { InverseCaption, KeyAmount, KeyCard } from '../../../components/KeyCard';
import { CardList } from '../../../components/layout/CardList';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { ScreenFooter } from '../../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { sumBy } from '../../../domain/collections';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { filterBookedDays } from '../../../domain/shoots/booking';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectDays } from '../../../store/selectors';
import { sizes, spacing } from '../../../theme';

/**
 * A production's days from `startDate` to `endDate`. It asks for the times of each day that needs
 * them, here and in other productions, and then lists the days with their call and wrap to correct.
 */
export function DayListScreen({ productionId, startDate, endDate }) {
  const allDays = useStore(selectDays);
  const rangeDays = filterBookedDays(allDays, { productionId, startDate, endDate });
  const { step, finishedIds } = useCatchUpQueue(rangeDays);
  const [draft, setDraft] = useState(null);

  if (step) {
    return <CatchUpStep key={step.day.shoot.id} {...step} />;
  }
  const days = allDays.filter((day) => finishedIds.has(day.shoot.id) || rangeDays.includes(day));
  return (
    <>
      {days.length === 0 ? <NotFoundScreen /> : <DayList days={days} onOpenSheet={setDraft} />}
      {draft && <DayTimesSheet {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}

function DayList({ days, onOpenSheet }) {
  const { t } = useTranslation();
  const today = useToday();
  const pays = days.map(getDayPay);
  const isEstimate = pays.some(({ basis }) => basis !== 'actual');
  const hasOneProduction = days.every(({ production }) => production === days[0].production);
  const summary = (
    <KeyCard style={styles.summary}>
      <KeyAmount
        label={t(`editor.dayList.${isEstimate ? 'estimate' : 'total'}`, { count: days.length })}
      >
        {formatMoney(sumBy(pays, ({ grossCents }) => grossCents))}
      </KeyAmount>
      <InverseCaption>{t('editor.dayList.intro')}</InverseCaption>
    </KeyCard>
  );

  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader
          title={t('editor.dayList.title')}
          subtitle={joinDetails([
            formatWorkDates(days, today),
            hasOneProduction && days[0].production.title,
          ])}
        />
        <CardList
          sections={[{ key: 'days', items: days }]}
          getItemKey={({ shoot }) => shoot.id}
          // The key stops the list from recycling one day's form for another.
          renderItem={(day) => (
            <DayTimesRow
              key={day.shoot.id}
              day={day}
              hasTitle={!hasOneProduction}
              onOpenSheet={onOpenSheet}
            />
          )}
          header={summary}
        />
      </View>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={goBack} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
  summary: { gap: spacing.sm },
});
