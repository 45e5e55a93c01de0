import { useTranslation } from 'react-i18next';

import { zRoleType, zWorkType } from '../../../api/schemas';
import { LabeledChips } from '../../../components/form/ChipField';
import { SheetRow } from '../../../components/SheetRow';
import { translateOptions } from '../../../i18n/translateOptions';
import { ContractChoice } from '../rules/ContractChoice';
import { PayRulesSheet } from '../rules/PayRulesSheet';
import { describeRateResult, summarizePayRules } from '../rules/summarizePayRules';

/** @param {{ onChange: (fieldName: string, value: unknown) => void }} props */
export function TermsFields({ shoot, onChange }) {
  const { t } = useTranslation();
  const contract = t(`common.contracts.${shoot.contractType}`);
  const result = describeRateResult(shoot);
  const summary = summarizePayRules(shoot);
  const enterContract = (contractType) => onChange('contractType', contractType);

  return (
    <>
      <LabeledChips
        label={t('editor.role')}
        options={translateOptions('common.roles', zRoleType.options)}
        value={shoot.roleType}
        onChange={(roleType) => onChange('roleType', roleType)}
      />
      <LabeledChips
        label={t('editor.days.workType')}
        hint={t(`editor.days.workTypeHints.${shoot.workType}`)}
        options={translateOptions('common.workTypes', zWorkType.options)}
        value={shoot.workType}
        onChange={(workType) => onChange('workType', workType)}
      />
      {!shoot.isCanceled && (
        <LabeledChips
          label={t('editor.days.status')}
          options={[
            { value: false, label: t('editor.days.statuses.booked') },
            { value: true, label: t('editor.days.statuses.onHold') },
          ]}
          value={shoot.isTentative}
          onChange={(isTentative) => onChange('isTentative', isTentative)}
        />
      )}
      <ContractChoice shoot={shoot} onChange={enterContract} />
      <SheetRow
        icon="calculator-outline"
        tone="primary"
        title={result}
        subtitle={summary}
        aria-label={t('payRules.rowLabel', { contract, result, summary })}
        renderSheet={(closeSheet) => (
          <PayRulesSheet
            shoot={shoot}
            onChangeOverrides={(overrides) => onChange('ruleOverrides', overrides)}
            onClose={closeSheet}
          />
        )}
      />
    </>
  );
}
