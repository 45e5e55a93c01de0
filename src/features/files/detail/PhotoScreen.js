import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { MissingFileState } from './MissingFileState';
import { ZoomView } from './ZoomView';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ThemeProvider } from '../../../context/ThemeContext';
import { useStore } from '../../../hooks/useStore';
import { NotFoundScreen } from '../../../shared/navigation/NotFoundScreen';
import { LocalImage } from '../LocalImage';
import { useLocalFile } from '../useLocalFile';

/** Shows a photo on the whole screen, dark in both themes. */
export function PhotoScreen({ fileId }) {
  const attachment = useStore((state) => state.attachments[fileId]);
  if (!attachment) {
    return <NotFoundScreen />;
  }
  return (
    <ThemeProvider isDark>
      <StatusBar style="light" />
      <NavigationBar style="light" />
      <Screen>
        <ScreenHeader isModal title={attachment.name} />
        <ZoomablePhoto attachment={attachment} />
      </Screen>
    </ThemeProvider>
  );
}

function ZoomablePhoto({ attachment }) {
  const localFile = useLocalFile(attachment.id);
  if (localFile.uri === null) {
    return <MissingFileState localFile={localFile} />;
  }
  return (
    <ZoomView>
      <LocalImage uri={localFile.uri} label={attachment.name} contentFit="contain" />
    </ZoomView>
  );
}
