import { Buffer } from 'node:buffer';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { geoAzimuthalEquidistant } from 'd3-geo';

import { listCities } from './zoneMaps/cities';
import { buildPaths } from './zoneMaps/paths';
import { REGIONS } from './zoneMaps/regions';
import { sumBy } from '../src/domain/collections';
import { EARTH_RADIUS_MILES } from '../src/domain/zone/studioZone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/features/zone/maps');
const MAX_TOTAL_BYTES = 250_000;
// Half the side of a map's square: a pin 200 miles from the center still has map around it.
const EXTENT_MILES = 260;

/** Returns a region's map in miles east (x) and south (y) of its center. */
function buildMap({ center, featuredCityNames }) {
  const projection = geoAzimuthalEquidistant()
    .rotate([-center.lng, -center.lat])
    .scale(EARTH_RADIUS_MILES)
    .translate([0, 0])
    .clipExtent([
      [-EXTENT_MILES, -EXTENT_MILES],
      [EXTENT_MILES, EXTENT_MILES],
    ]);
  return {
    center,
    extentMiles: EXTENT_MILES,
    ...buildPaths(projection),
    cities: listCities(projection, { extentMiles: EXTENT_MILES, featuredCityNames }),
  };
}

function generateZoneMaps() {
  const files = REGIONS.map((region) => ({
    name: region.fileName,
    content: `${JSON.stringify(buildMap(region))}\n`,
  }));
  const totalBytes = sumBy(files, ({ content }) => Buffer.byteLength(content));
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(`totalBytes must be at most ${MAX_TOTAL_BYTES}, received ${totalBytes}`);
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  files.forEach(({ name, content }) => writeFileSync(path.join(OUTPUT_DIRECTORY, name), content));
  console.log(`Wrote ${files.length} maps, ${totalBytes} bytes in all.`);
}

generateZoneMaps();
