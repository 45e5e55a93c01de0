import { hasOverlap, isInView, isOnCircle } from './boxes';
import { sumBy } from '../../../domain/collections';

export const LABEL_FONT_SIZE = 11;

// SVG text cannot be measured before it is drawn. These widths, in ems, overestimate Inter's.
const NARROW_CHARACTER = { pattern: /[fijlrtI .,'’]/, width: 0.38 };
const WIDE_CHARACTER = { pattern: /[mwMW]/, width: 1 };
const CAPITAL_CHARACTER = { pattern: /[A-Z]/, width: 0.77 };
const DEFAULT_CHARACTER_WIDTH = 0.63;

const LABEL_HEIGHT = 14;
const POINT_CLEARANCE = 3;
// Larger than the zone's center dot, so that a city under the dot still gets a label.
const COVERED_POINT_CLEARANCE = 10;
const SIDE_CLEARANCE = 5;
const LABEL_GAP = 13;
// Limits the label count to one for each square with this side length, in points.
const LABEL_CELL_SIDE = 105;

function estimateTextWidth(text) {
  const characterClasses = [NARROW_CHARACTER, WIDE_CHARACTER, CAPITAL_CHARACTER];
  const getWidth = (character) =>
    characterClasses.find(({ pattern }) => pattern.test(character))?.width ??
    DEFAULT_CHARACTER_WIDTH;
  return sumBy([...text], getWidth) * LABEL_FONT_SIZE;
}

/** Lists a label's possible boxes: above its point, below, to the right and to the left. */
function listPlacements({ name, x, y }, isPointCovered) {
  const size = { width: estimateTextWidth(name), height: LABEL_HEIGHT };
  const centered = { ...size, x: x - size.width / 2, textAnchor: 'middle', textX: x };
  if (isPointCovered) {
    return [{ ...centered, y: y + COVERED_POINT_CLEARANCE }];
  }
  const beside = { ...size, y: y - LABEL_HEIGHT / 2 };
  return [
    { ...centered, y: y - POINT_CLEARANCE - LABEL_HEIGHT },
    { ...centered, y: y + POINT_CLEARANCE },
    { ...beside, x: x + SIDE_CLEARANCE, textAnchor: 'start', textX: x + SIDE_CLEARANCE },
    { ...beside, x: x - SIDE_CLEARANCE - size.width, textAnchor: 'end', textX: x - SIDE_CLEARANCE },
  ];
}

/**
 * Chooses the labels that fit without touching each other, an obstacle or the zone's boundary.
 * Every position is in screen points.
 * @param {{ name: string, x: number, y: number }[]} candidates By descending priority.
 * @param {{ size: object, obstacles: object[], circle: ?object }} options
 * @returns {object[]} The chosen candidates, each with the `box` of its text and `isPointCovered`.
 */
export function layOutLabels(candidates, { size, obstacles, circle }) {
  const maxLabelCount = (size.width * size.height) / LABEL_CELL_SIDE ** 2;
  const labels = [];
  const occupiedBoxes = [];
  const isCovered = (box) =>
    obstacles.some((obstacle) => hasOverlap(box, obstacle, POINT_CLEARANCE));
  const isFree = (box) =>
    isInView(box, size) &&
    !occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox, LABEL_GAP));
  const isReadable = (box) =>
    isFree(box) && !isCovered(box) && !(circle && isOnCircle(box, circle));

  for (const candidate of candidates) {
    const pointBox = { x: candidate.x, y: candidate.y, width: 0, height: 0 };
    if (!isFree(pointBox)) {
      continue;
    }
    const isPointCovered = isCovered(pointBox);
    const box = listPlacements(candidate, isPointCovered).find(isReadable);
    if (box) {
      labels.push({ ...candidate, box, isPointCovered });
      occupiedBoxes.push(box, pointBox);
    }
    if (labels.length >= maxLabelCount) {
      break;
    }
  }
  return labels;
}
