import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizePayRules } from './describePayRules';
import { PayRulesSheet } from './PayRulesSheet';
import { useShootPreview } from './useShootPreview';
import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { formatShortMoney } from '../../domain/money';
import { isBelowScale } from '../../domain/pay/dayRate';
import { spacing } from '../../theme';

export function PayRulesField({ control, baseShoot }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'contractType' });
  const { shoot, hasValidRate } = useShootPreview(control, baseShoot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {hasValidRate && isBelowScale(shoot) && (
        <Banner
          tone="primary"
          message={t('shoots.rate.belowScale', {
            amount: formatShortMoney(shoot.payRules.scaleRateCents),
            role: t(`common.roles.${shoot.roleType}`).toLowerCase(),
          })}
        />
      )}
      <View style={styles.row}>
        <Divider />
        <ListRow
          title={t('shoots.payRules.choice', { contract: t(`common.contracts.${field.value}`) })}
          subtitle={summarizePayRules(shoot.payRules)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <PayRulesSheet
          shoot={shoot}
          onChangeContract={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -spacing.md },
});
