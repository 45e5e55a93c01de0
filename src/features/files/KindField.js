import { useTranslation } from 'react-i18next';

import { ChipField } from '../../components/form/ChipField';
import { ATTACHMENT_KINDS } from '../../domain/files';
import { translateOptions } from '../../i18n/translateOptions';

/** Offers 'pdf' for a document and 'photo' otherwise, beside the kinds that fit any file. */
export function KindField({ control, isDocument }) {
  const { t } = useTranslation();
  const kinds = ATTACHMENT_KINDS.filter((kind) => kind !== (isDocument ? 'photo' : 'pdf'));
  return (
    <ChipField
      control={control}
      name="kind"
      label={t('files.detail.kind')}
      options={translateOptions('files.kinds', kinds)}
    />
  );
}
