// Names that Android, a browser or a pin can give a zone. Hermes on iOS accepts only the names in
// NSTimeZone.knownTimeZoneNames, which omits these.
const TIME_ZONES_BY_ALIAS = new Map([
  ['US/Alaska', 'America/Anchorage'],
  ['US/Aleutian', 'America/Adak'],
  ['US/Arizona', 'America/Phoenix'],
  ['US/Central', 'America/Chicago'],
  ['US/East-Indiana', 'America/Indiana/Indianapolis'],
  ['US/Eastern', 'America/New_York'],
  ['US/Hawaii', 'Pacific/Honolulu'],
  ['US/Indiana-Starke', 'America/Indiana/Knox'],
  ['US/Michigan', 'America/Detroit'],
  ['US/Mountain', 'America/Denver'],
  ['US/Pacific', 'America/Los_Angeles'],
  ['US/Samoa', 'Pacific/Pago_Pago'],
  ['PST8PDT', 'America/Los_Angeles'],
  ['MST7MDT', 'America/Denver'],
  ['CST6CDT', 'America/Chicago'],
  ['EST5EDT', 'America/New_York'],
  ['Canada/Atlantic', 'America/Halifax'],
  ['Canada/Central', 'America/Winnipeg'],
  ['Canada/Eastern', 'America/Toronto'],
  ['Canada/Mountain', 'America/Edmonton'],
  ['Canada/Newfoundland', 'America/St_Johns'],
  ['Canada/Pacific', 'America/Vancouver'],
  ['Canada/Saskatchewan', 'America/Regina'],
  ['Canada/Yukon', 'America/Whitehorse'],
  ['Mexico/BajaNorte', 'America/Tijuana'],
  ['Mexico/BajaSur', 'America/Mazatlan'],
  ['Mexico/General', 'America/Mexico_City'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  // Every platform knows the older spelling.
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['GB', 'Europe/London'],
  ['NZ', 'Pacific/Auckland'],
  ['Etc/GMT', 'UTC'],
  ['Etc/UTC', 'UTC'],
]);

/** Returns the name that every device knows for an alias, and any other name unchanged. */
export function getCanonicalTimeZone(timeZone) {
  return TIME_ZONES_BY_ALIAS.get(timeZone) ?? timeZone;
}
