import { useTranslation } from 'react-i18next';

import { useRecordForm } from '../../common/forms/useRecordForm';
import { RateFields } from '../../common/rates/RateFields';
import { createRateSchema, getRateValues } from '../../common/rates/rateForm';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { useSave } from '../../components/overlay/useSave';
import { listRateUnits } from '../../domain/pay/contracts';
import { isContractCached } from '../../domain/shoots/payTerms';
import { getProfileContractType } from '../../domain/shoots/shootDefaults';
import { useStore } from '../../hooks/useStore';
import { selectProfile, selectRates } from '../../store/selectors';

const EMPTY_RATE = { rateCents: null, rateUnit: 'daily', guaranteedHours: null };

/** Excludes 'flat'. Guaranteed hours are allowed for any profile, because they select non-union rules. */
function getAllowedUnits(roleType, profile, rates) {
  const contractType = getProfileContractType({ profile, rates });
  return {
    rateUnits: listRateUnits({ contractType, roleType }).filter((unit) => unit !== 'flat'),
    allowsGuarantee: isContractCached(rates, 'non_union'),
  };
}

export function DefaultRateSheet({ roleType, savedRate, onClose }) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const profile = useStore(selectProfile);
  const allowedUnits = getAllowedUnits(roleType, profile, useStore(selectRates));
  const removeLabel = t(
    profile.unionStatus === 'non_union' ? 'editor.setup.removeRate' : 'profile.rates.reset',
  );
  const { form, initialRecord, saveEdit } = useRecordForm('profiles', profile, {
    schema: createRateSchema(() => allowedUnits),
    getValues: () => getRateValues(savedRate ?? EMPTY_RATE),
  });
  const otherRates = initialRecord.defaultRates.filter((rate) => rate.roleType !== roleType);

  async function removeRate() {
    if (await saveChange(() => saveEdit({ defaultRates: otherRates }))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('profile.rates.sheetTitle', { role: t(`common.roles.${roleType}`) })}
      subtitle={t('profile.rates.subtitle')}
      form={form}
      secondaryAction={
        savedRate && <Button variant="secondary" label={removeLabel} onPress={removeRate} />
      }
      onSave={(rate) => saveEdit({ defaultRates: [...otherRates, { roleType, ...rate }] })}
      onClose={onClose}
    >
      <RateFields form={form} allowedUnits={allowedUnits} />
    </FormSheet>
  );
}
