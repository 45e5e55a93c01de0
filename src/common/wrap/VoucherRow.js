import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useStore } from '../../hooks/useStore';
import { selectShootAttachments } from '../../store/selectors';
import { FileSources } from '../files/FileSources';

export function VoucherRow({ shootId, openSheet }) {
  const { t } = useTranslation();
  const attachments = useStore((state) => selectShootAttachments(state, shootId));
  const count = attachments.filter(({ kind }) => kind === 'voucher').length;
  const hasVoucher = count > 0;
  return (
    <ListRow
      leading={
        <IconCircle
          icon={hasVoucher ? 'checkmark' : 'camera-outline'}
          tone={hasVoucher ? 'success' : 'primary'}
        />
      }
      title={hasVoucher ? t('wrap.voucher.saved') : t('wrap.voucher.add')}
      subtitle={hasVoucher ? t('wrap.voucher.count', { count }) : t('wrap.voucher.reason')}
      hasChevron
      onPress={() => openSheet(VoucherSheet, { shootId })}
    />
  );
}

function VoucherSheet({ shootId, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('wrap.voucher.sheetTitle')} onClose={onClose}>
      <FileSources target={{ kind: 'voucher', shootId }} onComplete={onClose} />
    </Sheet>
  );
}
