import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';

/** @param {{ destination: string }} props A result of `getDirectionsDestination`. */
export function DirectionsButton({ destination, variant }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  async function openDirections() {
    if (!(await links.openDirections(destination))) {
      showToast(t('shoots.directions.noMapsApp'), 'error');
    }
  }

  return (
    <Button
      variant={variant}
      icon="navigate-outline"
      label={t('shoots.directions.label')}
      onPress={openDirections}
    />
  );
}
