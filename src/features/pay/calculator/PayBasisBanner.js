import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { getDayPay } from '../../../domain/pay/dayPay';
import { canConfirmTimes } from '../../../domain/times/plannedTimes';
import { isFutureShoot } from '../../../domain/times/shootTimes';
import { useClockValue } from '../../../hooks/useClockValue';

const PROMPT_STYLES = {
  canceled: { tone: 'primary', icon: 'close-circle' },
  invalid: { tone: 'error', icon: 'alert-circle', hasAction: true },
  guarantee: { tone: 'primary', icon: 'flag', hasAction: true },
  planned: { tone: 'info', icon: 'time' },
  unfinished: { tone: 'info', icon: 'time' },
  meal_unanswered: { tone: 'info', icon: 'restaurant' },
  hold: { tone: 'info', icon: 'calendar' },
  future: { tone: 'info', icon: 'calendar' },
};

function getPromptType(day, now) {
  if (day.shoot.isCanceled) {
    return 'canceled';
  }
  const { basis } = getDayPay(day);
  if (basis === 'invalid') {
    return basis;
  }
  if (day.shoot.isTentative) {
    return 'hold';
  }
  if (isFutureShoot(day.shoot, now)) {
    return 'future';
  }
  return basis === 'planned' && !canConfirmTimes(day.shoot, now) ? 'unfinished' : basis;
}

/** Says why the day's amount is not final. It renders nothing when the amount is. */
export function PayBasisBanner({ day, onEditTimes }) {
  const { t } = useTranslation();
  const promptType = useClockValue((now) => getPromptType(day, now));
  if (promptType === 'actual') {
    return null;
  }
  const { tone, icon, hasAction } = PROMPT_STYLES[promptType];
  const translate = (name) => t(`pay.prompts.${promptType}.${name}`);
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={translate('title')}
      message={translate('message')}
      actions={hasAction && onEditTimes && [{ label: translate('action'), onPress: onEditTimes }]}
    />
  );
}
