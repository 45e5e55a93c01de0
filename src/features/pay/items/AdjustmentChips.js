import { useTranslation } from 'react-i18next';

import {
  buildPresetAdjustment,
  getPresetLabel,
  isFromPreset,
  isRepeatablePreset,
  MAX_ADJUSTMENT_COUNT,
} from './adjustmentPresets';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useServices } from '../../../context/ServicesContext';
import { formatShortMoney } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';

const BLANK_ADJUSTMENT = { label: '', amountCents: null, isBaseRateAdjustment: false };

/** @param {{ onRequestAmount: (adjustment: object) => void }} props For one with no set amount. */
export function AdjustmentChips({ draft, onRequestAmount }) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const showToast = useToast();
  const { adjustmentPresets } = useStore(selectRates);
  const { adjustments } = draft.shoot;

  function addAdjustment(adjustment) {
    if (adjustments.length >= MAX_ADJUSTMENT_COUNT) {
      showToast(t('pay.errors.tooManyAdjustments', { maxCount: MAX_ADJUSTMENT_COUNT }), 'error');
    } else if (adjustment.amountCents === null) {
      onRequestAmount(adjustment);
    } else {
      haptics.signalSelection();
      draft.setAdjustment(adjustment);
    }
  }

  return (
    <ChipRow role="group" aria-label={t('pay.items.adjustments')}>
      {adjustmentPresets.map((preset) => (
        <PresetChip
          key={preset.id}
          preset={preset}
          adjustments={adjustments.filter((adjustment) => isFromPreset(adjustment, preset))}
          onAdd={() => addAdjustment(buildPresetAdjustment(preset, createId()))}
          onRemove={draft.removeAdjustment}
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

/** Toggles the preset's adjustment. A repeatable preset adds another with each press. */
function PresetChip({ preset, adjustments, onAdd, onRemove }) {
  const { t } = useTranslation();
  const addedCount = adjustments.length;
  const isAdded = addedCount > 0;
  const { amountCents } = adjustments[0] ?? preset;
  const name = getPresetLabel(preset);
  const label =
    amountCents === null
      ? name
      : t('pay.items.presetWithAmount', { label: name, amount: formatShortMoney(amountCents) });
  const tone = isAdded ? 'solid' : 'neutral';

  if (isRepeatablePreset(preset)) {
    const countedLabel = isAdded ? t('pay.items.presetWithCount', { label, addedCount }) : label;
    return <Chip icon="add" tone={tone} label={countedLabel} onPress={onAdd} />;
  }
  return (
    <Chip
      role="checkbox"
      aria-checked={isAdded}
      tone={tone}
      label={label}
      onPress={isAdded ? () => onRemove(adjustments[0].id) : onAdd}
    />
  );
}
