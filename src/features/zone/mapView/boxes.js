// A box is `{ x, y, width, height }` in screen points, from its top left corner.

const EDGE_MARGIN = 6;

export function getMarkerBox(tip, markerSize) {
  return { x: tip.x - markerSize.width / 2, y: tip.y - markerSize.height, ...markerSize };
}

/** Returns true if two boxes are less than `gap` points apart. */
export function hasOverlap(first, second, gap) {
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

/** Returns true if the circumference of `circle` passes through `box`. */
export function isOnCircle(box, circle) {
  const offsetX = Math.abs(box.x + box.width / 2 - circle.x);
  const offsetY = Math.abs(box.y + box.height / 2 - circle.y);
  const nearestDistance = Math.hypot(
    Math.max(0, offsetX - box.width / 2),
    Math.max(0, offsetY - box.height / 2),
  );
  const farthestDistance = Math.hypot(offsetX + box.width / 2, offsetY + box.height / 2);
  return nearestDistance <= circle.radius && circle.radius <= farthestDistance;
}
