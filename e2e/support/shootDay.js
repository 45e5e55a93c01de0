// Fixed dates in the past, because a daylight-saving transition would change the pay.
export const PREVIOUS_DATE = '2025-01-08';
export const DATE = '2025-01-09';
export const NEXT_DATE = '2025-01-10';

export function buildLocalTime(time, date = DATE) {
  return { date, time };
}

export function getPayTotal(page, text) {
  return page.getByText(text).last();
}

export async function fetchShoot(account) {
  const [shoot] = await account.fetchRecords('shoots');
  return shoot;
}
