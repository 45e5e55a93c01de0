import { sumBy } from '../../../domain/collections';

export const LABEL_FONT_SIZE = 11;

// SVG text cannot be measured before it is drawn. These widths, in ems, overestimate Inter's.
const NARROW_CHARACTER = { pattern: /[fijlrtI .,'’]/, width: 0.38 };
const WIDE_CHARACTER = { pattern: /[mwMW]/, width: 1 };
const CAPITAL_CHARACTER = { pattern: /[A-Z]/, width: 0.77 };
const DEFAULT_CHARACTER_WIDTH = 0.63;

const LABEL_HEIGHT = 14;
const POINT_CLEARANCE = 3;
// Enough to pass the zone's center dot, so that the city under it keeps its name.
const COVERED_POINT_CLEARANCE = 10;
const SIDE_MARGIN = 2;
const EDGE_MARGIN = 6;
const LABEL_GAP = 13;
// One label for each square of this side keeps the map uncluttered at any size.
const LABEL_CELL_SIDE = 105;

function estimateTextWidth(text) {
  const characterClasses = [NARROW_CHARACTER, WIDE_CHARACTER, CAPITAL_CHARACTER];
  const getWidth = (character) =>
    characterClasses.find(({ pattern }) => pattern.test(character))?.width ??
    DEFAULT_CHARACTER_WIDTH;
  return sumBy([...text], getWidth) * LABEL_FONT_SIZE;
}

/** Lists a label's possible boxes: above its point, below, to the right and to the left. */
function listPlacements({ name, x, y }, clearance) {
  const size = { width: estimateTextWidth(name), height: LABEL_HEIGHT };
  const centered = { ...size, x: x - size.width / 2, textAnchor: 'middle', textX: x };
  const beside = { ...size, y: y - LABEL_HEIGHT / 2 };
  const right = x + clearance + SIDE_MARGIN;
  const left = x - clearance - SIDE_MARGIN;
  return [
    { ...centered, y: y - clearance - LABEL_HEIGHT },
    { ...centered, y: y + clearance },
    { ...beside, x: right, textAnchor: 'start', textX: right },
    { ...beside, x: left - size.width, textAnchor: 'end', textX: left },
  ];
}

function hasOverlap(first, second, gap) {
  return (
    first.x < second.x + second.width + gap &&
    second.x < first.x + first.width + gap &&
    first.y < second.y + second.height + gap &&
    second.y < first.y + first.height + gap
  );
}

export function isInView(box, size) {
  return (
    Math.min(box.x, box.y) >= EDGE_MARGIN &&
    box.x + box.width <= size.width - EDGE_MARGIN &&
    box.y + box.height <= size.height - EDGE_MARGIN
  );
}

function isOnCircle(box, circle) {
  const offsetX = Math.abs(box.x + box.width / 2 - circle.x);
  const offsetY = Math.abs(box.y + box.height / 2 - circle.y);
  const nearestDistance = Math.hypot(
    Math.max(0, offsetX - box.width / 2),
    Math.max(0, offsetY - box.height / 2),
  );
  const farthestDistance = Math.hypot(offsetX + box.width / 2, offsetY + box.height / 2);
  return nearestDistance <= circle.radius && circle.radius <= farthestDistance;
}

/**
 * Chooses the labels that fit without touching each other, an obstacle or the zone's boundary.
 * Every position is in screen points, and a box is `{ x, y, width, height }`.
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
    const clearance = isPointCovered ? COVERED_POINT_CLEARANCE : POINT_CLEARANCE;
    const box = listPlacements(candidate, clearance).find(isReadable);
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
