import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountantExport } from './useAccountantExport';
import { selectReceiptFiles } from './yearReport';
import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { PERCENT } from '../../../domain/arithmetic';
import { sumBy } from '../../../domain/collections';
import { MAX_ZIP_CONTENT_BYTES } from '../../../domain/export/archive';
import { formatFileSize } from '../../../domain/files';
import { useSession } from '../../../hooks/useSession';
import { useStore } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectLocalFiles } from '../../../store/selectors';

const MAX_LISTED_RECEIPT_COUNT = 5;

export function AccountantSheet({ year, onClose }) {
  const { t } = useTranslation();
  const receiptFiles = useStore((state) => selectReceiptFiles(state, year));
  const localFiles = useStore(selectLocalFiles);
  const { progress, shareArchive, downloadReceipts } = useAccountantExport(year);
  const [includesReceipts, setIncludesReceipts] = useState(true);
  const [failure, setFailure] = useState(null);
  const missingFiles = receiptFiles.filter(({ attachment }) => !(attachment.id in localFiles));
  const receiptBytes = sumBy(receiptFiles, ({ attachment }) => attachment.sizeBytes);
  const isTooLarge = includesReceipts && receiptBytes > MAX_ZIP_CONTENT_BYTES;
  const errorMessage = isTooLarge ? t('accountant.tooLarge') : failure;

  async function shareAndClose() {
    const outcome = await shareArchive(includesReceipts);
    setFailure(outcome === 'failed' ? t('accountant.failed') : null);
    if (outcome === 'done') {
      onClose();
    }
  }

  async function downloadMissingFiles() {
    const outcome = await downloadReceipts(missingFiles);
    setFailure(outcome === 'failed' ? t('accountant.missing.downloadIncomplete') : null);
  }

  const options = (
    <>
      {receiptFiles.length > 0 && (
        <SwitchRow
          label={t('accountant.includeReceipts')}
          hint={joinDetails([
            t('accountant.receiptCount', { count: receiptFiles.length }),
            formatFileSize(receiptBytes),
          ])}
          value={includesReceipts}
          onChange={setIncludesReceipts}
        />
      )}
      {includesReceipts && missingFiles.length > 0 && (
        <MissingReceiptsBanner files={missingFiles} onDownload={downloadMissingFiles} />
      )}
      {errorMessage !== null && <Banner tone="error" icon="alert-circle" message={errorMessage} />}
      <Button
        icon="share-outline"
        label={t('accountant.share')}
        isDisabled={isTooLarge}
        onPress={shareAndClose}
      />
    </>
  );
  return (
    <Sheet
      title={t('accountant.title')}
      subtitle={t('accountant.subtitle', { year })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="document-text-outline" tone="info" />}
          title={t('accountant.summaryTitle')}
          subtitle={t('accountant.summaryCaption')}
        />
        <ListRow
          leading={<IconCircle icon="grid-outline" tone="success" />}
          title={t('accountant.spreadsheetsTitle')}
          subtitle={t('accountant.spreadsheetsCaption')}
        />
      </RowGroup>
      {progress ? <TaskProgress progress={progress} onCancel={onClose} /> : options}
    </Sheet>
  );
}

function MissingReceiptsBanner({ files, onDownload }) {
  const { t } = useTranslation();
  const isOnline = useSession((session) => session.isOnline);
  const names = files.slice(0, MAX_LISTED_RECEIPT_COUNT).map(({ name }) => name);
  const unlistedCount = files.length - names.length;
  const lines =
    unlistedCount > 0 ? [...names, t('accountant.missing.more', { count: unlistedCount })] : names;
  return (
    <Banner
      tone="primary"
      icon="cloud-download-outline"
      title={t('accountant.missing.title', { count: files.length })}
      message={lines.join('\n')}
      actions={
        isOnline ? [{ label: t('accountant.missing.download'), onPress: onDownload }] : undefined
      }
    />
  );
}

function TaskProgress({ progress: { stage, index, count }, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Caption>{t(`accountant.stages.${stage}`, { number: index + 1, count })}</Caption>
      <ProgressBar label={t('accountant.progressLabel')} percent={(index * PERCENT) / count} />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onCancel()} />
    </>
  );
}
