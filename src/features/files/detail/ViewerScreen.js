import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { MissingFileState } from './MissingFileState';
import { useFileExport } from './useFileExport';
import { ZoomView } from './ZoomView';
import { LocalImage } from '../../../common/files/LocalImage';
import { useLocalFile } from '../../../common/files/useLocalFile';
import { useShortFileName } from '../../../common/files/useShortFileName';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useServices } from '../../../context/ServicesContext';
import { ThemeProvider } from '../../../context/ThemeContext';
import { isPdf } from '../../../domain/files';
import { useStore } from '../../../hooks/useStore';

/** Shows a photo, or a PDF where the platform has a `PdfView`, full screen and dark in both themes. */
export function ViewerScreen({ fileId }) {
  const { PdfView } = useServices();
  const attachment = useStore((state) => state.attachments[fileId]);
  if (!attachment || (isPdf(attachment) && !PdfView)) {
    return <NotFoundScreen />;
  }
  return (
    <ThemeProvider isDark>
      <StatusBar style="light" />
      <NavigationBar style="light" />
      <Viewer attachment={attachment} />
    </ThemeProvider>
  );
}

function Viewer({ attachment }) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const title = useShortFileName(attachment.name);
  const localFile = useLocalFile(attachment.id);
  const { shareFile } = useFileExport(attachment, localFile.uri);
  const Content = isPdf(attachment) ? PdfView : ZoomablePhoto;
  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('files.detail.share')}
      isDisabled={localFile.uri === null}
      onPress={shareFile}
    />
  );

  return (
    <Screen>
      <ScreenHeader isModal title={title} action={shareButton} />
      {localFile.uri === null ? (
        <MissingFileState localFile={localFile} />
      ) : (
        <Content uri={localFile.uri} label={attachment.name} />
      )}
    </Screen>
  );
}

function ZoomablePhoto({ uri, label }) {
  return (
    <ZoomView>
      <LocalImage uri={uri} label={label} contentFit="contain" />
    </ZoomView>
  );
}
