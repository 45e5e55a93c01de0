import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeGroup, getGroupTitle } from './describeGroup';
import { GrossAmount } from './GrossAmount';
import { ChipGroup } from '../../components/ChipGroup';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { EARNINGS_GROUPINGS, ESTIMATE_LISTS } from '../../domain/earnings/yearEarnings';
import { translateOptions } from '../../i18n/translateOptions';

function openChecks(params) {
  router.navigate({ pathname: '/earnings/checks', params });
}

/** Opens the checks whose amounts are estimated. Hidden when there are none. */
export function EstimateNotices({ year, earnings }) {
  const { t } = useTranslation();
  const lists = ESTIMATE_LISTS.filter((list) => earnings[list].length > 0);

  if (lists.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {lists.map((list) => (
        <ListRow
          key={list}
          leading={<IconCircle icon="alert" tone="primary" />}
          title={t(`earnings.${list}`, { count: earnings[list].length })}
          subtitle={t(`earnings.${list}Hint`)}
          hasChevron
          onPress={() => openChecks({ year, list })}
        />
      ))}
    </RowGroup>
  );
}

/** The year's gross by payer, production, state or month. Each row opens its checks. */
export function EarningsBreakdown({ year, earnings }) {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState('payer');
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
            subtitle={describeGroup(group)}
            trailing={
              <GrossAmount grossCents={group.grossCents} isEstimate={group.isGrossEstimated} />
            }
            onPress={() => openChecks({ year, list: grouping, groupKey: group.key })}
          />
        ))}
      </RowGroup>
    </>
  );
}
