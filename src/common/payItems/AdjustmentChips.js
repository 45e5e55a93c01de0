import { useTranslation } from 'react-i18next';

import {
  BLANK_ADJUSTMENT,
  buildOptionAdjustment,
  isFromOption,
  listAdjustmentOptions,
} from './adjustmentOptions';
import { zShoot } from '../../api/schemas';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { getMaxItemCount } from '../../domain/limits';
import { formatShortMoney } from '../../domain/money';
import { isRepeatableAdjustment } from '../../domain/pay/allowances';
import { useStore } from '../../hooks/useStore';
import { selectDays, selectRates } from '../../store/selectors';

const MAX_ADJUSTMENT_COUNT = getMaxItemCount(zShoot.shape.adjustments);

/**
 * @param {object} props
 * @param {object} props.adjustments The `createListEditor` of the shoot's adjustments.
 * @param {(adjustment: object) => void} props.onRequestAmount Called if `amountCents` is null.
 */
export function AdjustmentChips({ shoot, adjustments, onRequestAmount }) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const showToast = useToast();
  const { adjustmentPresets } = useStore(selectRates);
  const days = useStore(selectDays);

  function addAdjustment(adjustment) {
    if (adjustments.items.length >= MAX_ADJUSTMENT_COUNT) {
      showToast(t('pay.errors.tooManyAdjustments', { maxCount: MAX_ADJUSTMENT_COUNT }), 'error');
    } else if (adjustment.amountCents === null) {
      onRequestAmount(adjustment);
    } else {
      haptics.signalSelection();
      adjustments.setItem(adjustment);
    }
  }

  return (
    <ChipRow role="group" aria-label={t('pay.items.adjustments')}>
      {listAdjustmentOptions(shoot, adjustmentPresets, days).map((option) => (
        <OptionChip
          key={option.id}
          option={option}
          addedItems={adjustments.items.filter((adjustment) => isFromOption(adjustment, option))}
          onAdd={() => addAdjustment(buildOptionAdjustment(option, createId()))}
          onRemove={adjustments.removeItem}
        />
      ))}
      <Chip
        tone="primary"
        icon="add"
        label={t('pay.items.otherAdjustment')}
        onPress={() => addAdjustment({ ...BLANK_ADJUSTMENT, id: createId() })}
      />
    </ChipRow>
  );
}

/** Toggles the option's adjustment. A repeatable option adds another with each press. */
function OptionChip({ option, addedItems, onAdd, onRemove }) {
  const { t } = useTranslation();
  const addedCount = addedItems.length;
  const isAdded = addedCount > 0;
  const { label: name, amountCents } = addedItems[0] ?? option;
  const label =
    amountCents === null
      ? name
      : t('pay.items.presetWithAmount', { label: name, amount: formatShortMoney(amountCents) });
  const tone = isAdded ? 'solid' : 'neutral';

  if (isRepeatableAdjustment(option)) {
    const countedLabel = isAdded ? t('pay.items.presetWithCount', { label, addedCount }) : label;
    return <Chip icon="add" tone={tone} label={countedLabel} onPress={onAdd} />;
  }
  return (
    <Chip
      role="checkbox"
      aria-checked={isAdded}
      tone={tone}
      label={label}
      onPress={isAdded ? () => onRemove(addedItems[0].id) : onAdd}
    />
  );
}
