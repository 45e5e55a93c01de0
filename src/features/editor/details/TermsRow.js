import { useTranslation } from 'react-i18next';

import { FieldsRow } from './FieldsRow';
import { hasRuleOverrides } from '../../../domain/shoots/payTerms';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';

const FIELD_NAMES = ['roleType', 'contractType', 'workType', 'isTentative'];

function describeStatus({ isCanceled, isTentative }) {
  if (isCanceled) {
    return i18n.t('editor.terms.canceled');
  }
  return i18n.t(isTentative ? 'editor.terms.onHold' : 'editor.terms.booked');
}

/** Summarizes the role, rules, kind of day and hold, and opens a sheet that changes them. */
export function TermsRow({ form, autofill, shoot }) {
  const { t } = useTranslation();
  return (
    <FieldsRow
      form={form}
      fieldNames={FIELD_NAMES}
      icon="person-outline"
      title={t('editor.terms.title')}
      isDonePinned
      headline={joinDetails([
        t(`common.roles.${shoot.roleType}`),
        t(`common.contracts.${shoot.contractType}`),
      ])}
      summary={joinDetails([
        t(`editor.terms.workTypes.${shoot.workType}`),
        describeStatus(shoot),
        hasRuleOverrides(shoot) && t('editor.terms.changedRules'),
      ])}
    >
      <LazyTermsFields shoot={shoot} onChange={autofill.enterValue} />
    </FieldsRow>
  );
}

/** Loads the fields when the sheet opens, because loading their forms would delay the editor. */
function LazyTermsFields(fieldProps) {
  const { TermsFields } = require('./TermsFields');
  return <TermsFields {...fieldProps} />;
}
