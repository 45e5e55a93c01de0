import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyButton } from './CopyButton';
import { buildMoneyFigure } from './describeWeek';
import { EarlierWeeks } from './EarlierWeeks';
import { EmployerList } from './EmployerList';
import { WeekCard } from './WeekCard';
import { WeekNotices } from './WeekNotices';
import { zClaimWeekStart, zExpense } from '../../../api/schemas';
import { ADD_SHOOT_HREF } from '../../../common/navigation/destinations';
import { formatShortDateSpan, getCheckTitle } from '../../../common/payments/describeCheck';
import { ProLockedState } from '../../../common/subscription/ProLockedState';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Columns } from '../../../components/layout/Columns';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useSave } from '../../../components/overlay/useSave';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { addDays, DAYS_PER_WEEK } from '../../../domain/dates';
import {
  getClaimWeekStartDate,
  getLastFullWeekStartDate,
} from '../../../domain/earnings/claimWeeks';
import { summarizeWorkedShares } from '../../../domain/earnings/workedEarnings';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { translateOptions } from '../../../i18n/translateOptions';
import {
  selectClaimWeeks,
  selectClaimWeekStart,
  selectFirstActivityDate,
} from '../../../store/selectors';
import { sizes } from '../../../theme';
import { getShareKey, WorkedShareRow } from '../WorkedShareRow';

const WEEKS_PER_PAGE = 6;

/** The last full week above the earlier ones, or only the week that contains the optional `date`. */
export function WeeksScreen({ date: dateParameter }) {
  const { t } = useTranslation();
  const date = zExpense.shape.date.safeParse(dateParameter).data;
  const { syncNow } = useSync();
  const { hasPro } = useProAccess({ promptsOnOpen: true });
  const firstDate = useStore(selectFirstActivityDate);

  function renderContent() {
    if (!hasPro) {
      return (
        <ProLockedState
          title={t('earnings.weeks.locked.title')}
          message={t('earnings.weeks.locked.message')}
        />
      );
    }
    if (!firstDate) {
      return (
        <Card>
          <EmptyState
            icon="calendar-outline"
            title={t('earnings.weeks.empty.title')}
            message={t('earnings.weeks.empty.message')}
            actionLabel={t('earnings.weeks.empty.action')}
            onAction={() => router.navigate(ADD_SHOOT_HREF)}
          />
        </Card>
      );
    }
    return date ? <SingleWeek date={date} /> : <RecentWeeks firstDate={firstDate} />;
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('earnings.weeks.title')} subtitle={t('earnings.weeks.subtitle')} />
      }
      maxWidth={date ? sizes.formMaxWidth : sizes.contentMaxWidth}
      onRefresh={syncNow}
    >
      {renderContent()}
    </ScrollScreen>
  );
}

function SingleWeek({ date }) {
  const { t } = useTranslation();
  const startDate = getClaimWeekStartDate(date, useClockSelector(selectClaimWeekStart));
  const [week] = useClockSelector((state, clock) => selectClaimWeeks(state, clock, startDate, 1));
  return (
    <>
      <WeekDetail week={week} />
      <Caption>{t('earnings.weeks.footnote')}</Caption>
    </>
  );
}

function RecentWeeks({ firstDate }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const saveChange = useSave();
  const weekStart = useClockSelector(selectClaimWeekStart);
  const startDate = getLastFullWeekStartDate(useToday(), weekStart);
  const [earlierCount, setEarlierCount] = useState(WEEKS_PER_PAGE);
  const [lastWeek, ...earlierWeeks] = useClockSelector((state, clock) =>
    selectClaimWeeks(state, clock, startDate, earlierCount + 1),
  );
  const listedWeeks = earlierWeeks.filter(({ endDate }) => endDate >= firstDate);
  const hasMore = addDays(startDate, -earlierCount * DAYS_PER_WEEK) > firstDate;
  return (
    <>
      <SegmentedControl
        label={t('earnings.weeks.weekStart')}
        options={translateOptions('earnings.weeks.weekStarts', zClaimWeekStart.options)}
        value={weekStart}
        onChange={(claimWeekStart) => saveChange(() => updateProfile({ claimWeekStart }))}
      />
      <Columns
        first={<WeekDetail week={lastWeek} name={t('earnings.weeks.lastWeek')} />}
        second={
          <>
            {listedWeeks.length > 0 && (
              <EarlierWeeks
                weeks={listedWeeks}
                onShowMore={hasMore && (() => setEarlierCount(earlierCount + WEEKS_PER_PAGE))}
              />
            )}
            <Caption>{t('earnings.weeks.footnote')}</Caption>
          </>
        }
      />
    </>
  );
}

function WeekDetail({ week, name }) {
  const { t } = useTranslation();
  const dates = formatShortDateSpan(week.startDate, week.endDate, useToday());

  function renderReceivedRow(share) {
    const figure = buildMoneyFigure(getCheckTitle(share.check), summarizeWorkedShares([share]));
    return (
      <WorkedShareRow
        key={getShareKey(share)}
        share={share}
        actions={<CopyButton figure={figure} />}
      />
    );
  }

  return (
    <>
      <WeekCard week={week} title={joinDetails([name, dates])} />
      <WeekNotices notices={week.notices} />
      {week.employers.length > 0 && <EmployerList employers={week.employers} />}
      {week.receivedShares.length > 0 && (
        <Section title={t('earnings.weeks.received')}>
          <RowGroup>{week.receivedShares.map(renderReceivedRow)}</RowGroup>
        </Section>
      )}
    </>
  );
}
