import { EmptyState } from '../../../src/components/EmptyState';

const FRAME_STYLE = { flex: 1, border: 0 };

export function BrowserPdfView({ uri, label }) {
  if (window.navigator.pdfViewerEnabled) {
    return <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />;
  }
  return (
    <div title={label}>
      <EmptyState
        icon="document-text-outline"
        tone="info"
        title="This browser has no PDF viewer"
        message="An iPhone shows the pages here. Share downloads the file."
      />
    </div>
  );
}
