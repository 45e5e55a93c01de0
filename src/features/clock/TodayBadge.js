import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectIsWrapInDoubt } from '../../store/selectors';

const WORK_TYPE_ICONS = { shoot: 'videocam', fitting: 'shirt', travel: 'airplane', idle: 'cafe' };

/** Returns the key of the badge's label in `payClock.badges`. */
function selectBadgeName(state, clock, shoot) {
  const status = getShootStatus(shoot, clock);
  if (status === 'scheduled') {
    return 'afterMidnight';
  }
  if (shoot.date >= clock.today) {
    return shoot.workType;
  }
  if (status === 'wrapped') {
    return 'wrapped';
  }
  return selectIsWrapInDoubt(state, clock, shoot.id) ? 'unanswered' : shoot.workType;
}

export function TodayBadge({ shoot }) {
  const { t } = useTranslation();
  const name = useClockSelector((state, clock) => selectBadgeName(state, clock, shoot));
  return (
    <Badge
      tone="solid"
      icon={name === 'wrapped' ? 'flag' : WORK_TYPE_ICONS[shoot.workType]}
      label={t(`payClock.badges.${name}`)}
    />
  );
}
