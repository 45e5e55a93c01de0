import { FileDetail } from './FileDetail';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { Screen } from '../../../components/layout/Screen';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';

export function FileScreen({ fileId }) {
  const { deleteRecord } = useActions();
  const attachment = useStore((state) => state.attachments[fileId]);
  const { isDeleting, runDeletion } = useDeletion(() => deleteRecord('attachments', fileId));

  if (!attachment) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <FileDetail attachment={attachment} onDelete={runDeletion} />;
}
