import { StyleSheet, View } from 'react-native';

import { LocalImage } from './LocalImage';
import { useLocalFile } from './useLocalFile';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { isPdf } from '../../domain/files';
import { radius, sizes, tones } from '../../theme';

const THUMBNAIL_SIZE = 48;
// A larger photo downloads when it is opened, so that scrolling a list uses little mobile data.
const MAX_AUTOMATIC_DOWNLOAD_BYTES = 1_000_000;

export function FileThumbnail({ attachment }) {
  const { colors } = useTheme();
  const isDocument = isPdf(attachment);
  const { background, foreground } = isDocument ? tones.info : tones.neutral;
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors[background] }]}>
      <Icon
        name={isDocument ? 'document-text-outline' : 'image-outline'}
        size={sizes.iconLarge}
        color={foreground}
      />
      {!isDocument && <ThumbnailPhoto attachment={attachment} />}
    </View>
  );
}

function ThumbnailPhoto({ attachment }) {
  const shouldDownload = attachment.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES;
  const { uri } = useLocalFile(attachment.id, { shouldDownload });
  return uri ? <LocalImage uri={uri} /> : null;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
