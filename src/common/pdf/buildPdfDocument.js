import { html, PAGE_MARGIN_POINTS } from '../../domain/pdf/html';
import { lightColors as colors } from '../../theme/colors';

const STYLE_SHEET = `<style>
  @page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.onSurface}; overflow-wrap: break-word;
    font: 10pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
  header { margin-bottom: 14pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { margin: 0; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 16pt 0 2pt; font-size: 12pt; break-after: avoid; }
  p { margin: 3pt 0; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4pt 10pt 4pt 0; text-align: left; vertical-align: top;
    border-bottom: 0.5pt solid ${colors.outline}; }
  th:last-child, td:last-child { padding-right: 0; }
  th { color: ${colors.onSurfaceVariant}; font-size: 8.5pt; font-weight: 600; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .muted { color: ${colors.onSurfaceVariant}; }
  .total td { border-top: 1pt solid ${colors.onSurface}; border-bottom: 0; font-weight: 700; }
  .key { margin: 10pt 0; padding: 10pt 14pt; border-radius: 8pt;
    background: ${colors.surfaceVariant}; }
  .key strong { display: block; font-size: 20pt; line-height: 1.25; }
</style>`;

/**
 * Returns the HTML for `printer.createPdf`.
 * @param {{ title: string, subtitle: string, body: object }} content `body` is a result of `html`.
 */
export function buildPdfDocument({ title, subtitle, body }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${{ markup: STYLE_SHEET }}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p class="muted">${subtitle}</p>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
