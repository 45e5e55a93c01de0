import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatesField } from './DatesField';
import { TimeZoneNotice } from './TimeZoneFields';
import { zWorkType } from '../../../api/schemas';
import { ShootTimeFields } from '../../../common/times/ShootTimeFields';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Icon } from '../../../components/Icon';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

export function DaysCard({ form, autofill, shoot, isNew }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <DatesField form={form} autofill={autofill} shoot={shoot} allowsMultiple={isNew} />
      <ShootTimeFields form={form} shoot={shoot} />
      <TimeZoneNotice form={form} autofill={autofill} shoot={shoot} />
      <SpreadRow style={styles.choices}>
        {!shoot.isCanceled && (
          <ChipGroup
            label={t('editor.days.status')}
            options={[
              { value: false, label: t('editor.days.statuses.booked') },
              { value: true, label: t('editor.days.statuses.onHold') },
            ]}
            value={shoot.isTentative}
            onChange={(isTentative) => autofill.enterValue('isTentative', isTentative)}
          />
        )}
        <WorkTypeButton
          workType={shoot.workType}
          onChange={(workType) => autofill.enterValue('workType', workType)}
        />
      </SpreadRow>
    </Card>
  );
}

function WorkTypeButton({ workType, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('editor.days.workType');
  const valueText = t(`common.workTypes.${workType}`);
  const options = zWorkType.options.map((value) => ({
    value,
    label: t(`common.workTypes.${value}`),
    hint: t(`editor.days.workTypeHints.${value}`),
  }));

  return (
    <>
      <Touchable
        aria-label={t('common.labeledValue', { label, value: valueText })}
        onPress={() => setIsOpen(true)}
        style={styles.workType}
      >
        <AppText variant="captionStrong" color="onPrimaryContainer">
          {valueText}
        </AppText>
        <Icon name="chevron-down" size={sizes.iconSmall} color="onPrimaryContainer" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={workType}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Vertical padding is reduced because the first and last rows are padded touch targets.
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  choices: { rowGap: 0 },
  workType: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
