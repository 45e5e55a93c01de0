import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultRateSheet } from './DefaultRateSheet';
import { zRoleType } from '../../api/schemas';
import { describeRate } from '../../common/rates/describeRate';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { SheetRow } from '../../components/SheetRow';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectProfile } from '../../store/selectors';

function describeMissingRate({ unionStatus }) {
  return i18n.t(unionStatus === 'non_union' ? 'common.notSet' : 'profile.rates.scale');
}

export function DefaultRatesRow() {
  const { t } = useTranslation();
  const profile = useStore(selectProfile);
  const roles = joinDetails(
    profile.defaultRates.map(({ roleType }) => t(`common.roles.${roleType}`)),
  );
  return (
    <SheetRow
      icon="cash-outline"
      title={t('profile.rates.title')}
      subtitle={roles ? t('profile.rates.summary', { roles }) : describeMissingRate(profile)}
      renderSheet={(closeSheet) => <RoleListSheet profile={profile} onClose={closeSheet} />}
    />
  );
}

function RoleListSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const [editedRole, setEditedRole] = useState(null);
  const findRate = (roleType) => profile.defaultRates.find((rate) => rate.roleType === roleType);

  function describeRoleRate(roleType) {
    const rate = findRate(roleType);
    return rate ? describeRate(rate) : describeMissingRate(profile);
  }

  if (editedRole) {
    return (
      <DefaultRateSheet
        roleType={editedRole}
        savedRate={findRate(editedRole)}
        onClose={() => setEditedRole(null)}
      />
    );
  }
  return (
    <Sheet title={t('profile.rates.title')} onClose={onClose}>
      <RowGroup>
        {zRoleType.options.map((roleType) => (
          <ListRow
            key={roleType}
            title={t(`common.roles.${roleType}`)}
            subtitle={describeRoleRate(roleType)}
            hasChevron
            onPress={() => setEditedRole(roleType)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
