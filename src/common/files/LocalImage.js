import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with one of the account's photos. Without `label` it is decorative. */
export function LocalImage({ uri, label = '', ...imageProps }) {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      source={{ uri }}
      recyclingKey={uri}
      // A copy in the disk cache would outlive the file's deletion and a sign-out.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
