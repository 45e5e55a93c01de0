import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultRateSheet } from './DefaultRateSheet';
import { zRoleType } from '../../api/schemas';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMoney } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';

export function DefaultRatesSection() {
  const { t } = useTranslation();
  const { defaultRates } = useStore(selectProfile);
  const [editedRole, setEditedRole] = useState(null);
  const findRate = (roleType) => defaultRates.find((rate) => rate.roleType === roleType);

  function describeRate(rate) {
    return rate
      ? t(`shoots.rate.amount.${rate.rateUnit}`, { amount: formatMoney(rate.rateCents) })
      : t('profile.rates.scale');
  }

  return (
    <Section title={t('profile.rates.title')}>
      <RowGroup>
        {zRoleType.options.map((roleType) => (
          <ListRow
            key={roleType}
            title={t(`common.roles.${roleType}`)}
            subtitle={describeRate(findRate(roleType))}
            hasChevron
            onPress={() => setEditedRole(roleType)}
          />
        ))}
      </RowGroup>
      {editedRole !== null && (
        <DefaultRateSheet
          roleType={editedRole}
          savedRate={findRate(editedRole)}
          onClose={() => setEditedRole(null)}
        />
      )}
    </Section>
  );
}
