import { useTranslation } from 'react-i18next';

import { CustomZonesRow } from './CustomZonesRow';
import { DefaultRatesRow } from './DefaultRatesRow';
import { SettingValue } from './SettingValue';
import { TaxRateSheet } from './TaxRateSheet';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SheetRow } from '../../components/SheetRow';
import { getStateName } from '../../domain/usStates';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/joinDetails';
import { selectProfile } from '../../store/selectors';
import { SetupSheet } from '../editor/SetupForms';
import { CommissionRatesRow } from '../expenses/CommissionRatesRow';

export function PaySection() {
  const { t } = useTranslation();
  const profile = useStore(selectProfile);
  const { defaultRoleType, unionStatus, workState, taxRatePct } = profile;
  const workSummary = joinDetails([
    defaultRoleType && t(`common.roles.${defaultRoleType}`),
    unionStatus && t(`common.contracts.${unionStatus}`),
    workState && getStateName(workState),
  ]);

  return (
    <Section title={t('profile.pay.title')}>
      <RowGroup>
        <SheetRow
          icon="film-outline"
          title={t('editor.setup.rowTitle')}
          subtitle={workSummary || t('editor.setup.rowPlaceholder')}
          renderSheet={(closeSheet) => <SetupSheet onClose={closeSheet} />}
        />
        <DefaultRatesRow />
        <SheetRow
          icon="calculator-outline"
          title={t('profile.tax.title')}
          subtitle={t('profile.tax.caption')}
          trailing={<SettingValue value={t('profile.tax.value', { percent: taxRatePct })} />}
          renderSheet={(closeSheet) => <TaxRateSheet profile={profile} onClose={closeSheet} />}
        />
        <CommissionRatesRow />
        <CustomZonesRow />
      </RowGroup>
    </Section>
  );
}
