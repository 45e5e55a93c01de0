import {
  ClipboardPasteButton,
  getStringAsync,
  isPasteButtonAvailable,
  setStringAsync,
} from 'expo-clipboard';

/** The paste control of iOS 16 and later, which reads the clipboard without a permission prompt. */
function SystemPasteButton({ onPaste, ...buttonProps }) {
  return (
    <ClipboardPasteButton
      acceptedContentTypes={['plain-text']}
      cornerStyle="large"
      // The control can deliver an image despite `acceptedContentTypes`. An image has no `text`.
      onPress={({ text }) => onPaste(text ?? '')}
      {...buttonProps}
    />
  );
}

export const clipboard = {
  copyText: (text) => setStringAsync(text),
  readText: () => getStringAsync(),
  SystemPasteButton: isPasteButtonAvailable ? SystemPasteButton : null,
};
