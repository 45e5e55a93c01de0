import { useTranslation } from 'react-i18next';

import { zRoleType, zUnionStatus } from '../../../api/schemas';
import { StateField } from '../../../common/states/StateField';
import { ChipField } from '../../../components/form/ChipField';
import { translateOptions } from '../../../i18n/translateOptions';

export function SetupFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipField
        control={control}
        name="defaultRoleType"
        label={t('editor.role')}
        options={translateOptions('common.roles', zRoleType.options)}
      />
      <ChipField
        control={control}
        name="unionStatus"
        label={t('editor.setup.union')}
        options={translateOptions('common.contracts', zUnionStatus.options)}
      />
      <StateField control={control} name="workState" label={t('editor.setup.state')} />
    </>
  );
}
