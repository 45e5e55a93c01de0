import { useTranslation } from 'react-i18next';

import { describeRate } from '../../common/rates/describeRate';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { hasRuleOverrides } from '../../domain/shoots/payTerms';
import { findTermsShoot } from '../../domain/shoots/shootDefaults';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectPayrollDelay, selectProductionShoots } from '../../store/selectors';

/** Shows the rate and rules of the production's latest regular shoot, and its payroll delay. */
export function TermsCard({ production, onEdit }) {
  const { t } = useTranslation();
  const today = useToday();
  const shoot = useStore((state) => findTermsShoot(selectProductionShoots(state, production.id)));
  const { delayDays, source } = useStore((state) => selectPayrollDelay(state, production, today));

  return (
    <RowGroup>
      {shoot && (
        <ListRow
          leading={<IconCircle icon="cash-outline" tone="success" />}
          title={joinDetails([describeRate(shoot), t(`common.roles.${shoot.roleType}`)])}
          subtitle={joinDetails([
            t(`common.contracts.${shoot.contractType}`),
            hasRuleOverrides(shoot) && t('production.ownRules'),
          ])}
        />
      )}
      <ListRow
        leading={<IconCircle icon="business-outline" tone="info" />}
        title={production.payrollCompany ?? t('production.addPayrollCompany')}
        subtitle={t(`production.delays.${source}`, { count: delayDays })}
        onPress={onEdit}
      />
    </RowGroup>
  );
}
