import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useSave } from '../../components/overlay/useSave';
import { calculateZoneFields } from '../../domain/zone/studioZone';
import { formatMilesOutside, getZoneStatus } from '../../domain/zone/zoneStatus';
import { useActions } from '../../hooks/useActions';

/**
 * Offers to measure a saved shoot again when `zones` give another distance than it stores: its day
 * was paid, or pinned on another device, before the zones changed.
 */
export function OutdatedDistanceBanner({ shoot, zones }) {
  const { t } = useTranslation();
  const { measureShootDistance } = useActions();
  const saveChange = useSave();
  const measuredShoot = { ...shoot, ...calculateZoneFields(shoot, zones) };
  if (measuredShoot.milesOutside === shoot.milesOutside) {
    return null;
  }

  const updateDistance = () =>
    saveChange(() => measureShootDistance(shoot.id), t('zone.outdated.updated'));
  return (
    <Banner
      message={t(`zone.outdated.${getZoneStatus(measuredShoot)}`, {
        miles: formatMilesOutside(measuredShoot),
      })}
      actions={[{ label: t('zone.outdated.update'), onPress: updateDistance }]}
    />
  );
}
