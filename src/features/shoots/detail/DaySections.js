import { useTranslation } from 'react-i18next';

import { BookingSection } from './BookingSection';
import { WardrobeSection } from './WardrobeSection';
import { WeatherCard } from './WeatherCard';
import { EqualRow } from '../../../components/layout/EqualRow';
import { useServices } from '../../../context/ServicesContext';
import { ProductionContactsSection } from '../../contacts/ProductionContactsSection';
import { ShootExpensesSection } from '../../expenses/ShootExpensesSection';
import { ShootFilesSection } from '../../files/ShootFilesSection';
import { AdjustmentsSection } from '../../pay/items/AdjustmentsSection';
import { ZoneCard } from '../../zone/ZoneCard';

/** The sections of a shoot before wrap, starting with the weather and the zone. */
export function UpcomingDaySections({ day, hasClock }) {
  const { weather } = useServices();
  const { shoot, production } = day;

  return (
    <>
      <EqualRow>
        {weather !== null && <WeatherCard shootId={shoot.id} />}
        <ZoneCard shootId={shoot.id} />
      </EqualRow>
      {hasClock && <AdjustmentsSection shoot={shoot} />}
      <BookingSection day={day} />
      <WardrobeSection shootId={shoot.id} />
      <ShootFilesSection shootId={shoot.id} />
      <ProductionContactsSection productionId={production.id} />
      <ShootExpensesSection shootId={shoot.id} />
    </>
  );
}

/** The sections of a shoot after wrap, starting with the voucher and the expenses. */
export function PastDaySections({ day }) {
  const { t } = useTranslation();
  const { shoot, production } = day;

  return (
    <>
      <ShootFilesSection shootId={shoot.id} title={t('shoots.detail.voucher')} />
      <ShootExpensesSection shootId={shoot.id} />
      <BookingSection day={day} />
      <ZoneCard shootId={shoot.id} />
      <WardrobeSection shootId={shoot.id} />
      <ProductionContactsSection productionId={production.id} />
    </>
  );
}
