import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';

/** Returns the function that opens the maps app on a result of `getDirectionsDestination`. */
export function useDirections(destination) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return async function openDirections() {
    if (!(await links.openDirections(destination))) {
      showToast(t('shoots.directions.noMapsApp'), 'error');
    }
  };
}

export function DirectionsButton({ destination, variant }) {
  const { t } = useTranslation();
  const openDirections = useDirections(destination);

  return (
    <Button
      variant={variant}
      icon="navigate-outline"
      label={t('shoots.directions.label')}
      onPress={openDirections}
    />
  );
}
