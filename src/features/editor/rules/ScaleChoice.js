import { useTranslation } from 'react-i18next';

import { describeMissedScale } from './summarizePayRules';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { LabeledChips } from '../../../components/form/ChipField';
import { BUDGET_TIER_PCTS, hasBudgetTiers } from '../../../domain/pay/budgetTiers';
import { findSuggestedScaleCents } from '../../../domain/shoots/payTerms';
import { getScalePlusTenCents } from '../../../domain/shoots/rateQuote';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';

/** Asks for a low-budget tier, warns of a rate below scale, and offers scale and scale plus ten. */
export function ScaleChoice({ shoot, onChangeTier, onChangeRate }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const message = describeMissedScale(rates, shoot);
  const scaleCents = findSuggestedScaleCents(rates, shoot);
  const offers =
    scaleCents === null
      ? []
      : [
          { label: t('editor.rate.useScale'), cents: scaleCents },
          { label: t('payRules.rate.scalePlusTen'), cents: getScalePlusTenCents(scaleCents) },
        ];
  const actions = offers
    .filter(({ cents }) => cents !== shoot.rateCents)
    .map(({ label, cents }) => ({ label, onPress: () => onChangeRate(cents) }));

  return (
    <>
      {hasBudgetTiers(shoot) && (
        <BudgetTierField tierPct={shoot.budgetTierPct} onChange={onChangeTier} />
      )}
      {message !== null && (
        <Banner tone="primary" message={message} actions={actions.length > 0 && actions} />
      )}
      {message === null && actions.length > 0 && (
        <ChipRow>
          {actions.map((action) => (
            <Chip key={action.label} {...action} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function BudgetTierField({ tierPct, onChange }) {
  const { t } = useTranslation();
  const hint = tierPct
    ? t(`payRules.rate.budgetTier.hints.${tierPct}`)
    : t('payRules.rate.budgetTier.question');
  const options = BUDGET_TIER_PCTS.map((percent) => ({
    value: percent,
    label: t('payRules.rate.budgetTier.option', { percent }),
  }));
  return (
    <LabeledChips
      label={t('payRules.rate.budgetTier.label')}
      hint={hint}
      options={options}
      value={tierPct}
      onChange={onChange}
    />
  );
}
