import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayTotal } from './DayTotal';
import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { useClockTransition } from '../../common/times/useClockTransition';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InverseCaption } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';

/** Replaces the running clock when the actor has probably forgotten to wrap. */
export function StillOnSet({ day }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { shoot } = day;
  const runTransition = useClockTransition(shoot);
  return (
    <>
      <DayTotal day={day} />
      <View>
        <AppText role="heading" variant="sectionTitle" color="onSurfaceInverse">
          {t('payClock.stillOnSet.title')}
        </AppText>
        <InverseCaption>{t('payClock.stillOnSet.message')}</InverseCaption>
      </View>
      <EqualRow>
        <Button
          variant="inverse"
          label={t('payClock.stillOnSet.yes')}
          onPress={() => runTransition('confirmStillOnSet')}
        />
        <Button
          label={t('payClock.stillOnSet.no')}
          onPress={() => openSheet(DayTimesSheet, { shoot, isWrapRequired: true })}
        />
      </EqualRow>
    </>
  );
}
