import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePayRules } from './describePayRules';
import { zContractType } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { translateOptions } from '../../i18n/translateOptions';

/** Chooses the contract, and explains the `payRules` that it gives `shoot`. */
export function PayRulesSheet({ shoot, onChangeContract, onClose }) {
  const { t } = useTranslation();
  const role = t(`common.roles.${shoot.roleType}`).toLowerCase();
  return (
    <Sheet
      title={t('shoots.payRules.title')}
      subtitle={t('shoots.payRules.subtitle', { role })}
      onClose={onClose}
    >
      <ChipGroup
        label={t('shoots.payRules.title')}
        options={translateOptions('common.contracts', zContractType.options)}
        value={shoot.contractType}
        onChange={onChangeContract}
      />
      <View>
        {describePayRules(shoot.payRules).map(({ id, icon, title, text }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={text}
            leading={<IconCircle icon={icon} tone="primary" />}
          />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('shoots.payRules.disclaimer')}
      </AppText>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
