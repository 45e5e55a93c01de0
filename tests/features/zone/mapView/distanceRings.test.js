import { listRingRadii } from '../../../../src/features/zone/mapView/distanceRings';

const SIZE = { width: 300, height: 400 };

describe('listRingRadii', () => {
  test('lists a ring every 10 miles for a view 60 miles wide', () => {
    expect(listRingRadii({ x: 150, y: 200, scale: 5 }, SIZE)).toEqual([10, 20, 30, 40, 50]);
  });

  test('omits the rings that end before a distant view', () => {
    const [firstRadius] = listRingRadii({ x: -350, y: 200, scale: 5 }, SIZE);

    expect(firstRadius).toBe(50);
  });
});
