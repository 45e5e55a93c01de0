import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyButton, useCopyProps } from './CopyButton';
import {
  buildHoursFigure,
  buildLastDayFigure,
  buildMoneyFigure,
  describeWork,
} from './describeWeek';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { GrossAmount } from '../GrossAmount';
import { getShareKey, WorkedShareRow } from '../WorkedShareRow';

function getEmployerTitle({ name }) {
  return name ?? i18n.t('earnings.weeks.unknownEmployer');
}

function describeProductions({ shares }) {
  const titles = new Set(shares.map(({ day }) => day.production.title));
  return [...titles].join(i18n.t('earnings.listSeparator'));
}

/** A ClaimWeek's `employers`. A row opens every figure of its employer, and its days. */
export function EmployerList({ employers }) {
  const [openKey, setOpenKey] = useState(null);
  const openEmployer = employers.find(({ key }) => key === openKey);
  return (
    <>
      <RowGroup>
        {employers.map((employer) => (
          <ListRow
            key={employer.key}
            title={getEmployerTitle(employer)}
            subtitle={joinDetails([describeProductions(employer), describeWork(employer)])}
            trailing={
              <GrossAmount
                grossCents={employer.grossCents}
                isEstimate={employer.isGrossEstimated}
              />
            }
            actions={<CopyButton figure={buildMoneyFigure(getEmployerTitle(employer), employer)} />}
            onPress={() => setOpenKey(employer.key)}
          />
        ))}
      </RowGroup>
      {openEmployer && <EmployerSheet employer={openEmployer} onClose={() => setOpenKey(null)} />}
    </>
  );
}

function EmployerSheet({ employer, onClose }) {
  const { t } = useTranslation();
  const getCopyProps = useCopyProps();
  const { name, shares } = employer;
  const figures = [
    name && { label: t('earnings.weeks.employer'), value: name, text: name },
    buildMoneyFigure(t('earnings.weeks.gross'), employer),
    buildHoursFigure(employer),
    buildLastDayFigure(employer),
  ].filter(Boolean);

  function openProduction() {
    onClose();
    router.navigate(`/production/${shares[0].day.production.id}`);
  }

  return (
    <Sheet
      title={getEmployerTitle(employer)}
      subtitle={describeProductions(employer)}
      onClose={onClose}
    >
      {name === null && (
        <Banner
          message={t('earnings.weeks.unknownEmployerMessage')}
          actions={[{ label: t('earnings.weeks.openProduction'), onPress: openProduction }]}
        />
      )}
      <RowGroup>
        {figures.map((figure) => (
          <ListRow
            key={figure.label}
            title={figure.value}
            subtitle={figure.label}
            endIcon={figure.text && 'copy-outline'}
            {...getCopyProps(figure)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {shares.map((share) => (
          <WorkedShareRow key={getShareKey(share)} share={share} onOpen={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
