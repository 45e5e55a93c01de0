import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultRateSheet } from './DefaultRateSheet';
import { zRoleType } from '../../api/schemas';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getStateName } from '../../domain/usStates';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/joinDetails';
import { describeRate } from '../../shared/rates/describeRate';
import { selectProfile } from '../../store/selectors';
import { SetupSheet } from '../editor/setup/SetupSheet';

export function DefaultRatesSection() {
  const { t } = useTranslation();
  const { defaultRates, defaultRoleType, unionStatus, workState } = useStore(selectProfile);
  const [editedRole, setEditedRole] = useState(null);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const findRate = (roleType) => defaultRates.find((rate) => rate.roleType === roleType);
  const answers = joinDetails([
    defaultRoleType && t(`common.roles.${defaultRoleType}`),
    unionStatus && t(`common.contracts.${unionStatus}`),
    workState && getStateName(workState),
  ]);

  function describeDefaultRate(rate) {
    if (rate) {
      return describeRate(rate);
    }
    return t(unionStatus === 'non_union' ? 'common.notSet' : 'profile.rates.scale');
  }

  return (
    <Section title={t('profile.rates.title')}>
      <RowGroup>
        <ListRow
          title={t('editor.setup.rowTitle')}
          subtitle={answers || t('editor.setup.rowPlaceholder')}
          hasChevron
          onPress={() => setIsSetupOpen(true)}
        />
        {zRoleType.options.map((roleType) => (
          <ListRow
            key={roleType}
            title={t(`common.roles.${roleType}`)}
            subtitle={describeDefaultRate(findRate(roleType))}
            hasChevron
            onPress={() => setEditedRole(roleType)}
          />
        ))}
      </RowGroup>
      {isSetupOpen && <SetupSheet onClose={() => setIsSetupOpen(false)} />}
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
