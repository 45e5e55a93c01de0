// County polygons extend to the middle of a river, so Manhattan would not be an island. A border
// between counties on opposite banks, listed here by FIPS code, is drawn as water instead.
const RIVER_BANKS = {
  hudsonRiver: [
    ['34017', '34003', '36087', '36071', '36111', '36039', '36001'],
    ['36061', '36005', '36119', '36079', '36027', '36021', '36083'],
  ],
  eastRiver: [
    ['36061', '36005'],
    ['36047', '36081'],
  ],
  carquinezStrait: [['06013'], ['06095', '06067']],
};

const CHANNEL_BANKS = {
  harlemRiver: [['36061'], ['36005']],
  arthurKill: [['36085'], ['34017', '34039', '34023']],
};

function createBankFilter(banksByName) {
  return (first, second) =>
    Object.values(banksByName).some((banks) =>
      banks.every((countyIds) => countyIds.includes(first.id) || countyIds.includes(second.id)),
    );
}

/** Filters for topojson's `mesh`. A channel is narrower than a river. */
export const isRiverBorder = createBankFilter(RIVER_BANKS);
export const isChannelBorder = createBankFilter(CHANNEL_BANKS);
