import { sumBy } from '../../../domain/collections';

export const LABEL_FONT_SIZE = 11;

// SVG text cannot be measured before it is drawn. These are upper bounds for Inter, in ems.
const NARROW_CHARACTER = { pattern: /[fijlrtI .,'’]/, width: 0.38 };
const WIDE_CHARACTER = { pattern: /[mwMW]/, width: 1 };
const CAPITAL_CHARACTER = { pattern: /[A-Z]/, width: 0.77 };
const DEFAULT_CHARACTER_WIDTH = 0.63;

const LABEL_HEIGHT = 14;
const POINT_CLEARANCE = 3;
const SIDE_CLEARANCE = 5;
const LABEL_GAP = 11;
// One label for each square of this side keeps the map calm at any size.
const POINTS_PER_LABEL_SIDE = 100;

function estimateTextWidth(text) {
  const characterClasses = [NARROW_CHARACTER, WIDE_CHARACTER, CAPITAL_CHARACTER];
  const getWidth = (character) =>
    characterClasses.find(({ pattern }) => pattern.test(character))?.width ??
    DEFAULT_CHARACTER_WIDTH;
  return sumBy([...text], getWidth) * LABEL_FONT_SIZE;
}

/** Lists a label's possible boxes: above its point, below, to the right and to the left. */
function listPlacements({ name, x, y }) {
  const size = { width: estimateTextWidth(name), height: LABEL_HEIGHT };
  const centered = { ...size, x: x - size.width / 2, textAnchor: 'middle', textX: x };
  const beside = { ...size, y: y - LABEL_HEIGHT / 2 };
  return [
    { ...centered, y: y - POINT_CLEARANCE - LABEL_HEIGHT },
    { ...centered, y: y + POINT_CLEARANCE },
    { ...beside, x: x + SIDE_CLEARANCE, textAnchor: 'start', textX: x + SIDE_CLEARANCE },
    { ...beside, x: x - SIDE_CLEARANCE - size.width, textAnchor: 'end', textX: x - SIDE_CLEARANCE },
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

function isInView(box, size) {
  return (
    Math.min(box.x, box.y) >= SIDE_CLEARANCE &&
    box.x + box.width <= size.width - SIDE_CLEARANCE &&
    box.y + box.height <= size.height - SIDE_CLEARANCE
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
 * @returns {object[]} The chosen candidates, each with the `box` of its text.
 */
export function layOutLabels(candidates, { size, obstacles, circle }) {
  const maxLabelCount = (size.width * size.height) / POINTS_PER_LABEL_SIDE ** 2;
  const labels = [];
  const occupiedBoxes = [];
  const isFree = (box) =>
    isInView(box, size) &&
    !obstacles.some((obstacle) => hasOverlap(box, obstacle, POINT_CLEARANCE)) &&
    !occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox, LABEL_GAP));
  const isReadable = (box) => isFree(box) && !(circle && isOnCircle(box, circle));

  for (const candidate of candidates) {
    const pointBox = { x: candidate.x, y: candidate.y, width: 0, height: 0 };
    const box = isFree(pointBox) && listPlacements(candidate).find(isReadable);
    if (box) {
      labels.push({ ...candidate, box });
      occupiedBoxes.push(box, pointBox);
    }
    if (labels.length >= maxLabelCount) {
      break;
    }
  }
  return labels;
}
