import { assert, constantFrom, double, integer, property, record } from 'fast-check';

import losAngeles from '../../../../src/features/zone/maps/losAngeles.json';
import newYork from '../../../../src/features/zone/maps/newYork.json';
import sanFrancisco from '../../../../src/features/zone/maps/sanFrancisco.json';
import { convertToScreen } from '../../../../src/features/zone/mapView/camera';
import { layOutLabels } from '../../../../src/features/zone/mapView/labelLayout';

const OPTIONS = { size: { width: 390, height: 540 }, obstacles: [], circle: null };
const BURBANK = { name: 'Burbank', x: 200, y: 200 };

function areDisjoint(first, second) {
  return (
    Math.max(first.x, second.x) >= Math.min(first.x + first.width, second.x + second.width) ||
    Math.max(first.y, second.y) >= Math.min(first.y + first.height, second.y + second.height)
  );
}

describe('layOutLabels', () => {
  test('keeps the earlier of two candidates that collide', () => {
    const labels = layOutLabels([BURBANK, { name: 'Glendale', x: 205, y: 200 }], OPTIONS);

    expect(labels.map(({ name }) => name)).toEqual(['Burbank']);
  });

  test('puts a label below its point when an obstacle is above', () => {
    const obstacles = [{ x: 190, y: 160, width: 24, height: 32 }];

    const [{ box }] = layOutLabels([BURBANK], { ...OPTIONS, obstacles });

    expect(box.y).toBeGreaterThan(BURBANK.y);
  });

  test('puts a label below its point when the boundary is above', () => {
    const circle = { x: 200, y: 340, radius: 150 };

    const [{ box }] = layOutLabels([BURBANK], { ...OPTIONS, circle });

    expect(box.y).toBeGreaterThan(BURBANK.y);
  });

  test('labels a point that lies under the center dot', () => {
    const obstacles = [{ x: 196, y: 196, width: 8, height: 8 }];

    const labels = layOutLabels([BURBANK], { ...OPTIONS, obstacles });

    expect(labels).toMatchObject([{ name: 'Burbank', isPointCovered: true }]);
  });

  test('keeps a label inside the view near an edge', () => {
    const [{ box }] = layOutLabels([{ ...BURBANK, x: 380 }], OPTIONS);

    expect(box.x + box.width).toBeLessThan(OPTIONS.size.width);
  });

  test('returns disjoint boxes for any camera on any bundled map', () => {
    const regions = constantFrom(losAngeles, newYork, sanFrancisco);
    const cameras = record({
      x: integer({ min: -200, max: 600 }),
      y: integer({ min: -200, max: 700 }),
      scale: double({ min: 0.5, max: 60, noNaN: true }),
    });

    function assertDisjointLabels({ cities }, camera) {
      const candidates = cities.map((city) => ({ ...city, ...convertToScreen(city, camera) }));
      const labels = layOutLabels(candidates, OPTIONS);
      const collidingLabels = labels.filter((label) =>
        labels.some((other) => other !== label && !areDisjoint(label.box, other.box)),
      );
      expect(collidingLabels).toEqual([]);
    }

    assert(property(regions, cameras, assertDisjointLabels), { seed: 1 });
  });
});
