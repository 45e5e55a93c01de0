import { useTranslation } from 'react-i18next';

import { formatWorkDates } from '../../../common/payments/describeCheck';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';
import { useToday } from '../../../hooks/useToday';

/** Returns the props of the buttons that release and book every day of `hold`. */
export function useHoldButtons({ production, days, isPassed }) {
  const { t } = useTranslation();
  const { bookHold, releaseHold } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const shootIds = days.map(({ shoot }) => shoot.id);

  function buildButtonProps(name, updateHold) {
    const label = t(`shoots.hold.${name}.${isPassed ? 'passedLabel' : 'label'}`);
    return {
      label,
      'aria-label': [label, production.title, formatWorkDates(days, today)].join(', '),
      onPress: () =>
        saveChange(
          () => updateHold(shootIds),
          t(`shoots.hold.${name}.saved`, { count: days.length }),
        ),
    };
  }

  return {
    releaseButtonProps: buildButtonProps('release', releaseHold),
    bookButtonProps: buildButtonProps('book', bookHold),
  };
}
