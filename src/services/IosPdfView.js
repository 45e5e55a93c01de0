import { WebView } from 'react-native-webview';

// The web view hands a link with any other origin to the system.
const LOCAL_ORIGINS = ['file://*'];

/** Shows the PDF at a local `uri`. Android's web view cannot render one. */
export function IosPdfView({ uri, label }) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={LOCAL_ORIGINS}
      javaScriptEnabled={false}
    />
  );
}
