import { execFileSync } from 'node:child_process';

/**
 * Prints `markup` to a PDF at `path` with Chromium, and resolves with the text of each page. The
 * fake printer returns a document's HTML, so a shared "PDF" is such markup.
 */
export async function printPages(context, markup, path) {
  const page = await context.newPage();
  await page.setContent(markup);
  await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  // A form feed ends each page.
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}
