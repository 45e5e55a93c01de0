import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatMoney } from '../../../domain/money';
import { describeProduction } from '../../../shared/shoots/describeProduction';

export function BookingSection({ row: { shoot, production } }) {
  const { t } = useTranslation();
  const productionDetails = describeProduction(production);
  return (
    <Section title={t('shoots.detail.booking')}>
      <RowGroup>
        {shoot.locationLabel !== '' && (
          <ListRow
            title={t('shoots.detail.location')}
            subtitle={shoot.locationLabel}
            leading={<IconCircle icon="location-outline" tone="info" />}
          />
        )}
        <ListRow
          title={t(`shoots.rate.amount.${shoot.rateUnit}`, {
            amount: formatMoney(shoot.rateCents),
          })}
          subtitle={t('shoots.detail.contract', {
            contract: t(`common.contracts.${shoot.contractType}`),
          })}
          leading={<IconCircle icon="cash-outline" tone="success" />}
        />
        {productionDetails !== '' && (
          <ListRow
            title={t('shoots.production.title')}
            subtitle={productionDetails}
            leading={<IconCircle icon="film-outline" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
