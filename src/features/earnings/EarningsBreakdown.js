import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeGroup, describeWorkedGroup, getGroupTitle } from './describeGroup';
import { GrossAmount } from './GrossAmount';
import { ChipGroup } from '../../components/ChipGroup';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { EARNINGS_GROUPINGS } from '../../domain/earnings/groups';
import { ESTIMATE_LISTS, estimateSetAsideCents } from '../../domain/earnings/yearEarnings';
import { formatWholeDollars } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/joinDetails';
import { translateOptions } from '../../i18n/translateOptions';
import { selectProfile } from '../../store/selectors';

function openList(params) {
  router.navigate({ pathname: '/earnings/checks', params });
}

/** Opens Week by week, and the checks or days whose amounts are estimated. */
export function EarningsLinks({ year, basis, earnings }) {
  const { t } = useTranslation();
  const lists = (basis === 'paid' ? ESTIMATE_LISTS : ['estimatedShares']).filter(
    (list) => earnings[list].length > 0,
  );
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="calendar-outline" tone="info" />}
        title={t('earnings.weeks.title')}
        subtitle={t('earnings.weeks.subtitle')}
        hasChevron
        onPress={() => router.navigate('/earnings/weeks')}
      />
      {lists.map((list) => (
        <ListRow
          key={list}
          leading={<IconCircle icon="alert" tone="primary" />}
          title={t(`earnings.${list}`, { count: earnings[list].length })}
          subtitle={t(`earnings.${list}Hint`)}
          hasChevron
          onPress={() => openList({ year, basis, list })}
        />
      ))}
    </RowGroup>
  );
}

/** The year's gross by payer, production, state or month. Each row opens its checks or days. */
export function EarningsBreakdown({ year, basis, earnings }) {
  const { t } = useTranslation();
  const { taxRatePct } = useStore(selectProfile);
  const [grouping, setGrouping] = useState('payer');

  function describePaidGroup(group) {
    const cents = grouping === 'payer' ? estimateSetAsideCents(group.parts, taxRatePct) : 0;
    return joinDetails([
      describeGroup(group),
      cents > 0 && t('earnings.groupSetAside', { amount: formatWholeDollars(cents) }),
    ]);
  }

  return (
    <>
      <ChipGroup
        label={t('earnings.groupingLabel')}
        options={translateOptions('earnings.groupings', EARNINGS_GROUPINGS)}
        value={grouping}
        onChange={setGrouping}
      />
      <RowGroup>
        {earnings.groups[grouping].map((group) => (
          <ListRow
            key={group.key}
            title={getGroupTitle(grouping, group)}
            subtitle={basis === 'paid' ? describePaidGroup(group) : describeWorkedGroup(group)}
            trailing={
              <GrossAmount grossCents={group.grossCents} isEstimate={group.isGrossEstimated} />
            }
            hasChevron
            onPress={() => openList({ year, basis, list: grouping, groupKey: group.key })}
          />
        ))}
      </RowGroup>
    </>
  );
}
