import Papa from 'papaparse';

/** Returns one object for each row, keyed by the header's labels. */
export function readCsv(text) {
  return Papa.parse(text, { header: true }).data;
}

/** Sums a column of dollar amounts, in cents. An empty cell counts as 0. */
export function sumColumnCents(rows, column) {
  return rows.reduce((total, row) => total + Math.round(Number(row[column]) * 100), 0);
}
