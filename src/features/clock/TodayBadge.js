import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';

const WORK_TYPE_ICONS = { shoot: 'videocam', fitting: 'shirt', travel: 'airplane', idle: 'cafe' };

export function TodayBadge({ shoot }) {
  const { t } = useTranslation();
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));
  const name = status === 'scheduled' ? 'afterMidnight' : shoot.workType;
  return (
    <Badge
      tone="solid"
      icon={WORK_TYPE_ICONS[shoot.workType]}
      label={t(`payClock.badges.${name}`)}
    />
  );
}
