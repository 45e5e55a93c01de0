import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingValue } from './SettingValue';
import { TaxRateSheet } from './TaxRateSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useStore } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';
import { CommissionRatesRow } from '../expenses/CommissionRatesRow';
import { CustomZoneSheet } from '../zone/CustomZoneSheet';

export function PaySection() {
  const { t } = useTranslation();
  const { taxRatePct, customStudioZones } = useStore(selectProfile);
  const [customStudioZone] = customStudioZones;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const zoneRadius =
    customStudioZone && t('profile.pay.zoneRadius', { miles: customStudioZone.radiusMiles });

  return (
    <Section title={t('profile.pay.title')}>
      <RowGroup>
        <ListRow
          title={t('profile.tax.title')}
          subtitle={t('profile.tax.caption')}
          trailing={<SettingValue value={t('profile.tax.value', { percent: taxRatePct })} />}
          hasChevron
          onPress={() => setOpenSheet('taxRate')}
        />
        <CommissionRatesRow />
        <ListRow
          title={t('profile.pay.zone')}
          subtitle={t('profile.pay.zoneHint')}
          trailing={<SettingValue value={zoneRadius} fallback={t('common.notSet')} />}
          hasChevron
          onPress={() => setOpenSheet('zone')}
        />
      </RowGroup>
      {openSheet === 'taxRate' && <TaxRateSheet taxRatePct={taxRatePct} onClose={closeSheet} />}
      {openSheet === 'zone' && <CustomZoneSheet onClose={closeSheet} />}
    </Section>
  );
}
