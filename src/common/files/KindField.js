import { useTranslation } from 'react-i18next';

import { ChipField } from '../../components/form/ChipField';
import { ATTACHMENT_KINDS } from '../../domain/files';
import { translateOptions } from '../../i18n/translateOptions';

/** Offers 'pdf' for a document and 'photo' otherwise, beside the kinds that fit any file. */
export function KindField({ control, isDocument, includesPayStub = true }) {
  const { t } = useTranslation();
  const hiddenKinds = [isDocument ? 'photo' : 'pdf', !includesPayStub && 'pay_stub'];
  const kinds = ATTACHMENT_KINDS.filter((kind) => !hiddenKinds.includes(kind));
  return (
    <ChipField
      control={control}
      name="kind"
      label={t('files.detail.kind')}
      options={translateOptions('files.kinds', kinds)}
    />
  );
}
