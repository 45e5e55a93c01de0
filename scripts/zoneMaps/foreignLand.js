// The Census data ends at the border, so Mexico and Canada would be drawn as sea. These outlines
// are approximate, overlap the United States, and run clockwise as d3-geo requires.
// prettier-ignore
const BAJA_CALIFORNIA = [
  [-117.12, 32.56], [-114.7, 32.75], [-112, 32.75], [-112.9, 30.6], [-113.1, 31.2], [-113.55, 31.3],
  [-114, 31.5], [-114.5, 31.69], [-114.78, 31.65], [-114.83, 31.03], [-114.64, 30.35],
  [-114.3, 29.7], [-115.7, 29.7], [-115.98, 30.37], [-116.05, 30.77], [-116.33, 30.96],
  [-116.38, 31.27], [-116.68, 31.55], [-116.73, 31.74], [-116.62, 31.85], [-116.85, 32],
  [-116.92, 32.22], [-117.06, 32.34], [-117.12, 32.46], [-117.12, 32.56],
];

// prettier-ignore
const SOUTHERN_ONTARIO = [
  [-80, 46], [-74, 46], [-75.8, 44.2], [-76.5, 44.2], [-76.9, 44.05], [-77.15, 43.85],
  [-77.6, 44], [-78.2, 43.94], [-79.1, 43.8], [-79.6, 43.55], [-80, 43.2], [-80, 46],
];

export const FOREIGN_LAND = {
  type: 'MultiPolygon',
  coordinates: [[BAJA_CALIFORNIA], [SOUTHERN_ONTARIO]],
};
