import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WardrobeItemSheet } from './WardrobeItemSheet';
import { WardrobeSection } from './WardrobeSection';
import { WeatherCard } from './WeatherCard';
import { AddAdjustmentSheet } from '../../../common/payItems/AddAdjustmentSheet';
import { AddChip } from '../../../components/AddChip';
import { ChipRow } from '../../../components/ChipRow';
import { EqualRow } from '../../../components/layout/EqualRow';
import { useOpenSheet } from '../../../components/overlay/SheetProvider';
import { Section } from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';
import { useStore } from '../../../hooks/useStore';
import { selectShootWardrobeItems } from '../../../store/selectors';
import { AddToCalendarChip } from '../../calendar/AddToCalendarChip';
import {
  AddContactChip,
  ProductionContactsSection,
} from '../../contacts/ProductionContactsSection';
import { AddExpenseChip, ShootExpensesSection } from '../../expenses/ShootExpensesSection';
import { AddFileChip, ShootFilesSection } from '../../files/ShootFilesSection';
import { AdjustmentsSection } from '../../pay/items/AdjustmentsSection';
import { ZoneCard } from '../../zone/ZoneCard';

/**
 * The sections of a shoot that have content, then a chip for each of the others.
 * @param {{ isPast: boolean, hasClock: boolean }} props Bumps are offered while the clock is open.
 */
export function DaySections({ shoot, isPast, hasClock }) {
  const { weather } = useServices();

  return (
    <>
      {hasClock && <AdjustmentsSection shoot={shoot} />}
      {!isPast && shoot.lat !== null && (
        <EqualRow>
          {weather !== null && <WeatherCard shootId={shoot.id} />}
          <ZoneCard shootId={shoot.id} />
        </EqualRow>
      )}
      <ShootFilesSection shootId={shoot.id} />
      <WardrobeSection shootId={shoot.id} />
      <ProductionContactsSection productionId={shoot.productionId} />
      <ShootExpensesSection shootId={shoot.id} />
      <AddChips shoot={shoot} isPast={isPast} hasClock={hasClock} />
    </>
  );
}

function AddChips({ shoot, isPast, hasClock }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const shootId = shoot.id;
  const hasWardrobe = useStore((state) => selectShootWardrobeItems(state, shootId).length > 0);

  return (
    <Section title={t('common.add')}>
      <ChipRow>
        {hasClock && shoot.adjustments.length === 0 && (
          <AddChip
            icon="cash-outline"
            label={t('shoots.detail.bump')}
            aria-label={t('pay.items.addAdjustment')}
            onPress={() => openSheet(AddAdjustmentSheet, { shootId })}
          />
        )}
        <AddFileChip shootId={shootId} />
        {!hasWardrobe && (
          <AddChip
            icon="shirt-outline"
            label={t('shoots.wardrobe.title')}
            aria-label={t('shoots.wardrobe.add')}
            onPress={() => openSheet(WardrobeItemSheet, { shootId })}
          />
        )}
        <AddContactChip productionId={shoot.productionId} />
        <AddExpenseChip shootId={shootId} />
        {isPast && shoot.lat === null && shoot.locationLabel === '' && (
          <AddChip
            icon="map-outline"
            label={t('zone.title')}
            onPress={() => router.navigate(`/shoot/${shootId}/zone`)}
          />
        )}
        {!shoot.isCanceled && <AddToCalendarChip shootId={shootId} />}
      </ChipRow>
    </Section>
  );
}
