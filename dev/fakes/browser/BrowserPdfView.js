const FRAME_STYLE = { flex: 1, border: 0 };

export function BrowserPdfView({ uri, label }) {
  return <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />;
}
