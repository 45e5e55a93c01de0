import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { useSave } from '../../components/overlay/useSave';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { RateFields } from '../../shared/rates/RateFields';
import { selectProfile } from '../../store/selectors';
import { getRateValues, rateSchema } from '../editor/shootForm';

const EMPTY_RATE_VALUES = { rate: '', rateUnit: 'daily' };

export function DefaultRateSheet({ roleType, savedRate, onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const saveChange = useSave();
  const { defaultRates } = useStore(selectProfile);
  const otherRates = defaultRates.filter((rate) => rate.roleType !== roleType);
  const form = useForm({
    resolver: zodResolver(rateSchema),
    defaultValues: { roleType, ...(savedRate ? getRateValues(savedRate) : EMPTY_RATE_VALUES) },
  });

  async function removeRate() {
    if (await saveChange(() => updateProfile({ defaultRates: otherRates }))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('profile.rates.sheetTitle', { role: t(`common.roles.${roleType}`) })}
      subtitle={t('profile.rates.subtitle')}
      form={form}
      secondaryAction={
        savedRate && (
          <Button variant="secondary" label={t('profile.rates.reset')} onPress={removeRate} />
        )
      }
      onSave={(rate) => updateProfile({ defaultRates: [...otherRates, { roleType, ...rate }] })}
      onClose={onClose}
    >
      <RateFields control={form.control} onChange={() => form.clearErrors()} />
    </FormSheet>
  );
}
