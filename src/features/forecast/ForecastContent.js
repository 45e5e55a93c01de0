import { useState } from 'react';

import { ForecastCard } from './ForecastCard';
import { selectForecast } from './forecastSelectors';
import { GoalCard } from './goal/GoalCard';
import { WeekSection } from './WeekSection';
import { Columns } from '../../components/layout/Columns';
import { useClockSelector } from '../../hooks/useClockSelector';

export function ForecastContent() {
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
