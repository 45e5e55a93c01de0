import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectOpenChecks } from './paymentDefaults';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/form/FieldError';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { listOwedDays } from '../../../domain/payments/checkStatus';
import { isEstimatedDay } from '../../../domain/payments/expectedChecks';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectLedger } from '../../../store/selectors';
import { sizes } from '../../../theme';
import { describeBalance } from '../describeDay';

// The form is not virtualized, so further days are added on request.
const OTHER_DAY_PAGE_SIZE = 10;

/** A checklist of the draft's days, and of its production's other unpaid or short days. */
export function CoveredDays({ control, draftCheck, today }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'shootIds' });
  const ledger = useStore(selectLedger);
  const openChecks = useClockSelector(selectOpenChecks);
  // Unchecked days stay listed. One that the saved payment covers is not in `openChecks`.
  const [clearedIds, setClearedIds] = useState([]);
  const [otherDayLimit, setOtherDayLimit] = useState(OTHER_DAY_PAGE_SIZE);
  const { payment, production, days, dueCents } = draftCheck;
  const isInProduction = (day) => day.production.id === production?.id;
  const openIds = openChecks
    .filter(isInProduction)
    .flatMap(listOwedDays)
    .map(({ shoot }) => shoot.id);
  const listedIds = [...field.value, ...clearedIds, ...openIds.slice(0, otherDayLimit)];
  const listedDays = ledger
    .listDays(listedIds)
    .filter((day) => isInProduction(day) || days.includes(day));
  const hiddenCount = openIds.filter((id) => !listedIds.includes(id)).length;

  function toggleDay(shootId) {
    if (field.value.includes(shootId)) {
      setClearedIds([...clearedIds, shootId]);
      field.onChange(field.value.filter((id) => id !== shootId));
    } else {
      field.onChange([...field.value, shootId]);
    }
  }

  function renderDay(day) {
    const { id, date } = day.shoot;
    const isChecked = field.value.includes(id);
    const balance = ledger.getBalance(day, payment);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={sizes.iconLarge}
            color={isChecked ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          />
        }
        title={formatWeekdayDate(date, today)}
        subtitle={joinDetails([
          describeBalance(balance),
          isEstimatedDay(day) && t('payments.estimated'),
        ])}
        trailing={<RowAmount amountCents={balance.dueCents} />}
        onPress={() => toggleDay(id)}
      />
    );
  }

  return (
    <Section
      title={t('payments.form.days')}
      caption={
        days.length > 0 &&
        joinDetails([t('payments.dayCount', { count: days.length }), formatMoney(dueCents)])
      }
    >
      {listedDays.length > 0 ? (
        <RowGroup>
          {listedDays.map(renderDay)}
          {hiddenCount > 0 && (
            <TextButton
              label={t('payments.form.moreDays')}
              onPress={() => setOtherDayLimit(otherDayLimit + OTHER_DAY_PAGE_SIZE)}
            />
          )}
        </RowGroup>
      ) : (
        <Banner message={t('payments.form.noDays')} />
      )}
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
