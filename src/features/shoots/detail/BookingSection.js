import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeRate } from '../../../common/rates/describeRate';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { formatMilesOutside, getZoneStatus } from '../../../domain/zone/zoneStatus';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { ProductionLink } from '../ProductionLink';

/** "7.8 mi outside the zone · $4.68" */
function describeZone(day) {
  const mileageLine = getDayPay(day).payLines.find(({ kind }) => kind === 'mileage');
  return joinDetails([
    i18n.t(`shoots.detail.zone.${getZoneStatus(day.shoot)}`, {
      miles: formatMilesOutside(day.shoot),
    }),
    mileageLine && formatMoney(mileageLine.amountCents),
  ]);
}

export function BookingSection({ day }) {
  const { t } = useTranslation();
  const { shoot, production } = day;
  const openEditor = () => router.navigate(`/shoot/${shoot.id}/edit`);

  return (
    <Section title={t('shoots.detail.booking')}>
      <RowGroup>
        {shoot.locationLabel !== '' && (
          <ListRow
            leading={<IconCircle icon="location-outline" tone="info" />}
            title={shoot.locationLabel}
            subtitle={shoot.inZone === null ? undefined : describeZone(day)}
            hasChevron
            onPress={() => router.navigate(`/shoot/${shoot.id}/zone`)}
          />
        )}
        <ListRow
          leading={<IconCircle icon="cash-outline" tone="success" />}
          title={describeRate(shoot)}
          subtitle={joinDetails([
            t('shoots.detail.contract', { contract: t(`common.contracts.${shoot.contractType}`) }),
            shoot.workType !== 'shoot' && t(`common.workTypes.${shoot.workType}`),
          ])}
          hasChevron
          onPress={openEditor}
        />
        <ProductionLink production={production} />
        {shoot.notes !== '' && (
          <ListRow
            leading={<IconCircle icon="document-text-outline" />}
            title={t('shoots.detail.notes')}
            subtitle={shoot.notes}
            hasChevron
            onPress={openEditor}
          />
        )}
      </RowGroup>
    </Section>
  );
}
