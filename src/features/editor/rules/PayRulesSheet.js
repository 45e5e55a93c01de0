import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePayRules } from './describePayRules';
import { RuleOverridesSheet } from './RuleOverridesSheet';
import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { hasRuleOverrides } from '../../../domain/shoots/payTerms';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';

/** Explains how `shoot` is paid, and changes its own rules. */
export function PayRulesSheet({ shoot, onChangeOverrides, onClose }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const [isEditing, setIsEditing] = useState(false);
  const role = t(`common.roles.${shoot.roleType}`).toLowerCase();
  const contract = t(`common.contracts.${shoot.contractType}`);

  return (
    <>
      <Sheet
        footer={<Button label={t('common.done')} onPress={onClose} />}
        title={t('payRules.title')}
        subtitle={t('payRules.subtitle', { role, contract })}
        onClose={onClose}
      >
        {hasRuleOverrides(shoot) && (
          <Banner
            message={t('payRules.overrides.notice', { contract })}
            actions={[
              { label: t('payRules.overrides.reset'), onPress: () => onChangeOverrides({}) },
            ]}
          />
        )}
        <Button
          variant="secondary"
          icon="options-outline"
          label={t('payRules.overrides.title')}
          onPress={() => setIsEditing(true)}
        />
        <View>
          {describePayRules(rates, shoot).map(({ id, icon, title, text }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={text}
              leading={<IconCircle icon={icon} tone="primary" />}
            />
          ))}
        </View>
        <Caption>{t('payRules.disclaimer')}</Caption>
      </Sheet>
      {isEditing && (
        <RuleOverridesSheet
          shoot={shoot}
          onSave={onChangeOverrides}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
