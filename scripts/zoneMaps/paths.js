import { geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import topology from 'us-atlas/counties-10m.json';

import { FOREIGN_LAND } from './foreignLand';
import { isChannelBorder, isRiverBorder } from './rivers';

const DECIMAL_DIGIT_COUNT = 1;
const CURVE_DECIMAL_DIGIT_COUNT = 2;
const CORNER_RADIUS_MILES = 1.2;
// Corners are rounded only where the map is usually zoomed in, which keeps the files small.
const MAX_ROUNDED_DISTANCE_MILES = 90;

/** Returns the projected and clipped lines of `geometry` as `{ points, isClosed }`. */
function listLines(geometry, projection) {
  const lines = [];
  const context = {
    moveTo: (x, y) => lines.push({ points: [{ x, y }], isClosed: false }),
    lineTo: (x, y) => lines.at(-1).points.push({ x, y }),
    closePath: () => Object.assign(lines.at(-1), { isClosed: true }),
  };
  geoPath(projection, context)(geometry);
  return lines;
}

function formatPoint({ x, y }, digitCount) {
  return [x, y].map((miles) => Number(miles.toFixed(digitCount))).join();
}

/** Returns the point on the edge from `corner` to `neighbor` at which the corner's curve ends. */
function getCurveEnd(corner, neighbor) {
  const edge = { x: neighbor.x - corner.x, y: neighbor.y - corner.y };
  const fraction = Math.min(1 / 2, CORNER_RADIUS_MILES / Math.hypot(edge.x, edge.y));
  return { x: corner.x + edge.x * fraction, y: corner.y + edge.y * fraction };
}

function formatRoundedLine({ points, isClosed }) {
  const segments = points.map((corner, index) => {
    const isEndpoint = !isClosed && (index === 0 || index === points.length - 1);
    if (isEndpoint || Math.hypot(corner.x, corner.y) > MAX_ROUNDED_DISTANCE_MILES) {
      return formatPoint(corner, DECIMAL_DIGIT_COUNT);
    }
    const [start, control, end] = [
      getCurveEnd(corner, points.at(index - 1)),
      corner,
      getCurveEnd(corner, points[(index + 1) % points.length]),
    ].map((point) => formatPoint(point, CURVE_DECIMAL_DIGIT_COUNT));
    return `${start}Q${control} ${end}`;
  });
  return `M${segments.join('L')}${isClosed ? 'Z' : ''}`;
}

function buildRoundedPath(geometry, projection) {
  return listLines(geometry, projection).map(formatRoundedLine).join('');
}

/** Returns the SVG path data of each layer of a map. */
export function buildPaths(projection) {
  const { nation, counties } = topology.objects;
  const countyBorders = mesh(topology, counties, (first, second) => first !== second);
  const [[left, top], [right, bottom]] = projection.clipExtent();
  const squarePath = `M${left},${top}H${right}V${bottom}H${left}Z`;
  return {
    // Under the even-odd rule, the land is a hole in the map's square.
    waterPath: squarePath + buildRoundedPath(feature(topology, nation), projection),
    foreignLandPath: buildRoundedPath(FOREIGN_LAND, projection),
    countyPath: geoPath(projection).digits(DECIMAL_DIGIT_COUNT)(countyBorders),
    riverPath: buildRoundedPath(mesh(topology, counties, isRiverBorder), projection),
    channelPath: buildRoundedPath(mesh(topology, counties, isChannelBorder), projection),
  };
}
