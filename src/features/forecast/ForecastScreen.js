import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ForecastCard } from './ForecastCard';
import { GoalCard } from './GoalCard';
import { WeekSection } from './WeekSection';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Card } from '../../components/Card';
import { Columns } from '../../components/layout/Columns';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useSync } from '../../hooks/useSync';
import { selectForecast } from '../../store/selectors';
import { sizes } from '../../theme';

export function ForecastScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const { hasPro } = useProAccess({ promptsOnOpen: true });
  const lockedCard = (
    <Card>
      <ProLockedState title={t('forecast.locked.title')} message={t('forecast.locked.message')} />
    </Card>
  );
  return (
    <ScrollScreen
      header={<DestinationHeader title={t('forecast.title')} />}
      maxWidth={sizes.contentMaxWidth}
      onRefresh={syncNow}
    >
      {hasPro ? <ForecastContent /> : <Columns first={lockedCard} second={<GoalCard />} />}
    </ScrollScreen>
  );
}

function ForecastContent() {
  const forecast = useClockSelector(selectForecast);
  const [selectedStartDate, setSelectedStartDate] = useState(null);
  const selectedWeek =
    forecast.weeks.find((week) => week.startDate === selectedStartDate) ??
    forecast.weeks.find((week) => week.items.length > 0);

  return (
    <>
      <ForecastCard
        forecast={forecast}
        selectedWeek={selectedWeek}
        onSelectWeek={setSelectedStartDate}
      />
      <Columns first={<GoalCard />} second={selectedWeek && <WeekSection week={selectedWeek} />} />
    </>
  );
}
